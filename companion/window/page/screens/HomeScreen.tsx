import type { Status } from '../../../core/status';
import Hero from '../components/Hero';
import Notice from '../components/Notice';
import PairedPhones from '../components/PairedPhones';
import ProblemNotice from '../components/ProblemNotice';
import ServiceSwitch from '../components/ServiceSwitch';
import Usage from '../components/Usage';
import { usePage } from '../context';

interface HomeScreenProps {
  status: Status;
  onPair(): void;
}

const HomeScreen = ({ status, onPair }: HomeScreenProps) => {
  const { t } = usePage();
  const connected = status.connection.state === 'connected' ? status.connection : null;
  return (
    <>
      <Hero status={status} />
      <ProblemNotice problem={status.warning} />
      {connected?.mode === 'listed' && (
        <Notice tone="accent" icon="git-branch-outline" text={t('window.listedOnly')} />
      )}
      {connected?.usage && <Usage usage={connected.usage} />}
      <PairedPhones status={status} onPair={onPair} />
      <ServiceSwitch enabled={status.serviceEnabled} />
      {connected && <footer className="small secondary">{t('window.mayClose')}</footer>}
    </>
  );
};

export default HomeScreen;
