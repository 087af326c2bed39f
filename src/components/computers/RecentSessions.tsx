import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecentSessions } from '../../hooks';
import { useFormat } from '../../hooks/useFormat';
import type { Session } from '../../types/records';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Section from '../ui/Section';
import Text from '../ui/Text';

const SessionRow = memo(({ session }: { session: Session }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const started = new Date(session.startedAt);
  const facts = [
    t(`transport.${session.transport}`),
    session.endedAt && format.duration(started, new Date(session.endedAt)),
    t(`session.${session.closeReason ?? session.state}`),
  ];

  return (
    <Row
      title={format.moment(started)}
      detail={facts.filter(Boolean).join(' · ')}
      trailing={<Text>{format.bytes(session.bytesUp + session.bytesDown)}</Text>}
    />
  );
});

const RecentSessions = ({ computerId }: { computerId: string }) => {
  const { t } = useTranslation();
  const sessions = useRecentSessions(computerId);
  if (sessions.length === 0) return null;
  return (
    <Section title={t('computer.sessions')}>
      <RowGroup>
        {sessions.map((session) => (
          <SessionRow key={session.id} session={session} />
        ))}
      </RowGroup>
    </Section>
  );
};

export default RecentSessions;
