import { useTranslation } from 'react-i18next';
import { useNotices, useTransports } from '../../hooks';
import type { Notice as NoticeData } from '../../types/views';
import NoticeCard from '../home/NoticeCard';
import GroupCard from '../link/GroupCard';
import UsbPrompt from '../link/UsbPrompt';
import WifiDirectProblem from '../link/WifiDirectProblem';
import Notice from '../ui/Notice';
import Screen from '../ui/Screen';
import Section from '../ui/Section';
import Steps from '../ui/Steps';
import CodePanel from './CodePanel';

interface WaitingStepProps {
  endsAt: number;
  interrupted: boolean;
}

const OBSTACLES: NoticeData['kind'][] = ['port_busy', 'no_uplink', 'vpn'];

const WaitingStep = ({ endsAt, interrupted }: WaitingStepProps) => {
  const { t } = useTranslation();
  const obstacles = useNotices().filter(({ kind }) => OBSTACLES.includes(kind));
  const usbOnly = useTransports().wifiDirect.state === 'unsupported';
  const steps = t('pairing.steps', { returnObjects: true });

  return (
    <Screen title={t('pairing.title')}>
      <CodePanel title={t('pairing.waiting')} endsAt={endsAt} />
      {interrupted && (
        <Notice
          tone="warning"
          icon="unlink"
          {...t('pairing.interrupted', { returnObjects: true })}
        />
      )}
      {obstacles.map((notice) => (
        <NoticeCard key={notice.id} notice={notice} />
      ))}
      <WifiDirectProblem />
      <Section title={t('pairing.onComputer')}>
        <Steps steps={[usbOnly ? steps.plug : steps.join, steps.open, steps.compare]} />
      </Section>
      <GroupCard />
      <UsbPrompt />
    </Screen>
  );
};

export default WaitingStep;
