import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useScheme } from '../contexts/ThemeContext';
import { useSettings, useStartup } from '../hooks';
import AboutScreen from '../screens/AboutScreen';
import ComputerScreen from '../screens/ComputerScreen';
import ComputersScreen from '../screens/ComputersScreen';
import DnsScreen from '../screens/DnsScreen';
import HomeScreen from '../screens/HomeScreen';
import LicencesScreen from '../screens/LicencesScreen';
import LimitsScreen from '../screens/LimitsScreen';
import OnboardingScreen from '../screens/OnboardingScreen';
import PairingScreen from '../screens/PairingScreen';
import PrivacyScreen from '../screens/PrivacyScreen';
import RoutingScreen from '../screens/RoutingScreen';
import SettingsScreen from '../screens/SettingsScreen';
import StartupScreen from '../screens/StartupScreen';
import UsageScreen from '../screens/UsageScreen';
import { navigationTheme } from '../styles/libraryThemes';
import type { StackParams, TabParams } from './routes';
import TabBar from './TabBar';

const Stack = createNativeStackNavigator<StackParams>();
const Tab = createBottomTabNavigator<TabParams>();

const Tabs = () => (
  <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
    <Tab.Screen name="Home" component={HomeScreen} />
    <Tab.Screen name="Computers" component={ComputersScreen} />
    <Tab.Screen name="Usage" component={UsageScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);

const AppNavigator = () => {
  const startup = useStartup();
  const { onboarded } = useSettings();
  const scheme = useScheme();
  const theme = useMemo(() => navigationTheme(scheme), [scheme]);

  if (startup !== 'ready') return <StartupScreen failed={startup === 'failed'} />;
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Pairing" component={PairingScreen} />
            <Stack.Screen name="Computer" component={ComputerScreen} />
            <Stack.Screen name="Limits" component={LimitsScreen} />
            <Stack.Screen name="Routing" component={RoutingScreen} />
            <Stack.Screen name="Dns" component={DnsScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Licences" component={LicencesScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default AppNavigator;
