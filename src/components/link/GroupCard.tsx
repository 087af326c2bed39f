import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTransports } from '../../hooks';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Stack from '../ui/Stack';
import GroupFacts from './GroupFacts';
import GroupSheet from './GroupSheet';

/** The network that a computer joins. Draws nothing while there is none. */
const GroupCard = () => {
  const { t } = useTranslation();
  const { wifiDirect, group } = useTransports();
  const [open, setOpen] = useState(false);
  if (!group) return null;

  return (
    <>
      {(wifiDirect.state === 'ready' || wifiDirect.state === 'starting') && (
        <RowGroup>
          <Stack padded>
            <GroupFacts group={group} />
          </Stack>
          <Row
            icon="qr-code-outline"
            title={t('link.group.showQr')}
            onPress={() => setOpen(true)}
          />
        </RowGroup>
      )}
      {open && <GroupSheet group={group} onClosed={() => setOpen(false)} />}
    </>
  );
};

export default GroupCard;
