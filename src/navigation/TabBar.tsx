import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../components/ui/Icon';
import Text from '../components/ui/Text';
import Touchable from '../components/ui/Touchable';
import { themedStyles } from '../contexts/ThemeContext';
import { size, space } from '../styles/tokens';
import { TABS, type TabParams } from './routes';

const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const clearOfBars = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View role="tablist" style={[styles.bar, clearOfBars]}>
      {state.routes.map(({ key, name }, index) => {
        const { icon, title } = TABS[name as keyof TabParams];
        const active = index === state.index;
        const color = active ? 'accent' : 'secondary';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={active}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={active ? icon : `${icon}-outline`} size={22} color={color} />
            <Text
              variant={active ? 'chip' : 'caption'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(title)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  tab: { flex: 1, alignItems: 'center', gap: space.xs, minHeight: size.tabBar },
}));

export default TabBar;
