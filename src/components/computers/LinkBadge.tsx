import { useTranslation } from 'react-i18next';
import type { ComputerView } from '../../types/views';
import Badge from '../ui/Badge';

const LinkBadge = ({ computer: { link, pausedByCap } }: { computer: ComputerView }) => {
  const { t } = useTranslation();
  if (link?.state === 'reconnecting')
    return <Badge tone="warning" label={t('session.reconnecting')} />;
  if (pausedByCap) return <Badge tone="warning" label={t('computers.capReached')} />;
  return (
    link && (
      <Badge
        tone="success"
        label={`${t('session.active')} · ${t(`transport.${link.transport}`)}`}
      />
    )
  );
};

export default LinkBadge;
