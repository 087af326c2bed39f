import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useRenewGroup } from '../../hooks';
import { useAction } from '../../hooks/useAction';
import type { GroupCredentials } from '../../types/records';
import { wifiPayload } from '../../utils/wifiQr';
import QrCode from '../charts/QrCode';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';
import GroupFacts from './GroupFacts';

interface GroupSheetProps {
  group: GroupCredentials;
  onClosed(): void;
}

const GroupSheet = ({ group, onClosed }: GroupSheetProps) => {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const renew = useAction(useRenewGroup());

  const askToRenew = async () => {
    if (await confirm(t('link.group.renewQuestion', { returnObjects: true }))) renew();
  };

  return (
    <Sheet title={t('link.group.title')} onClosed={onClosed}>
      {() => (
        <>
          <QrCode text={wifiPayload(group.name, group.passphrase)} label={t('link.group.qr')} />
          <GroupFacts group={group} />
          <Button
            kind="outlined"
            icon="refresh"
            label={t('link.group.renew')}
            onPress={askToRenew}
          />
        </>
      )}
    </Sheet>
  );
};

export default GroupSheet;
