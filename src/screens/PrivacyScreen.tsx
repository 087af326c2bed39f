import { useTranslation } from 'react-i18next';
import Card from '../components/ui/Card';
import IconDisc from '../components/ui/IconDisc';
import Screen from '../components/ui/Screen';
import Stack from '../components/ui/Stack';
import Text from '../components/ui/Text';

const TOPICS = [
  ['never', 'eye-off-outline'],
  ['kept', 'phone-portrait-outline'],
  ['link', 'lock-closed-outline'],
  ['others', 'cellular-outline'],
  ['erase', 'trash-outline'],
] as const;

const PrivacyScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      <Text variant="lead">{t('privacy.lead')}</Text>
      {TOPICS.map(([topic, icon]) => (
        <Card key={topic}>
          <Stack row gap="md">
            <IconDisc icon={icon} width={36} />
            <Text variant="strong" role="heading">
              {t(`privacy.${topic}.title`)}
            </Text>
          </Stack>
          <Text color="secondary">{t(`privacy.${topic}.body`)}</Text>
        </Card>
      ))}
    </Screen>
  );
};

export default PrivacyScreen;
