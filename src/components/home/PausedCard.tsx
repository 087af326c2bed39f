import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharing } from '../../hooks';
import { useFormat } from '../../hooks/useFormat';
import type { SharedLimit } from '../../types/engine';
import { dateOf } from '../../utils/cycles';
import Notice from '../ui/Notice';
import RaiseLimitSheet from './RaiseLimitSheet';

const PausedCard = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { pause } = useSharing();
  const [raising, setRaising] = useState<SharedLimit | null>(null);

  return (
    <>
      {pause && (
        <Notice
          tone="warning"
          icon="pause-circle"
          title={t(`notices.limit.reached.${pause.limit}`)}
          body={t('home.paused', { day: format.longDay(dateOf(pause.until)) })}
          actions={[{ label: t('home.raise'), onPress: () => setRaising(pause.limit) }]}
        />
      )}
      {raising && <RaiseLimitSheet period={raising} onClosed={() => setRaising(null)} />}
    </>
  );
};

export default PausedCard;
