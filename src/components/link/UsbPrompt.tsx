import { useTranslation } from 'react-i18next';
import { useTransports } from '../../hooks';
import { useFixes } from '../../hooks/useFixes';
import Notice from '../ui/Notice';

/** An app cannot switch USB tethering on, so with a cable plugged in it shows the way there. */
const UsbPrompt = () => {
  const { t } = useTranslation();
  const { open } = useFixes();
  if (useTransports().usb.state !== 'cable') return null;
  return (
    <Notice
      tone="accent"
      icon="flash"
      {...t('link.usb.prompt', { returnObjects: true })}
      actions={[open('tethering')]}
    />
  );
};

export default UsbPrompt;
