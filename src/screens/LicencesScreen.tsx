import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import libraries from '../assets/licences.json';
import Row from '../components/ui/Row';
import Screen, { columnStyle } from '../components/ui/Screen';
import Sheet from '../components/ui/Sheet';
import Text from '../components/ui/Text';

const LicencesScreen = () => {
  const { t } = useTranslation();
  const [open, setOpen] = useState<(typeof libraries)[number] | null>(null);

  return (
    <Screen list title={t('about.licences')}>
      <FlatList
        data={libraries}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <Row title={item.name} detail={item.licence} onPress={() => setOpen(item)} />
        )}
        contentContainerStyle={[columnStyle, styles.list]}
      />
      {open && (
        <Sheet title={open.name} onClosed={() => setOpen(null)}>
          {() => (
            <Text variant="small" color="secondary">
              {open.text}
            </Text>
          )}
        </Sheet>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ list: { padding: 0 } });

export default LicencesScreen;
