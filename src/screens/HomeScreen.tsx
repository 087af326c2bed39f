import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AllowanceCard from '../components/home/AllowanceCard';
import ConnectedRow from '../components/home/ConnectedRow';
import HeroCard from '../components/home/HeroCard';
import NoticeCard from '../components/home/NoticeCard';
import PausedCard from '../components/home/PausedCard';
import GroupCard from '../components/link/GroupCard';
import TransportChips from '../components/link/TransportChips';
import UsbPrompt from '../components/link/UsbPrompt';
import WifiDirectProblem from '../components/link/WifiDirectProblem';
import Logo from '../components/Logo';
import Button from '../components/ui/Button';
import RowGroup from '../components/ui/RowGroup';
import Screen from '../components/ui/Screen';
import Section from '../components/ui/Section';
import { useConnectedComputers, useNotices, useSharing } from '../hooks';
import { MAX_CONNECTED } from '../types/records';
import type { Notice } from '../types/views';

/** These can wait, so they go last and push nothing out of view. */
const isOffer = ({ kind }: Notice) => kind === 'battery' || kind === 'notifications_off';

const cards = (notices: Notice[]) =>
  notices.map((notice) => <NoticeCard key={notice.id} notice={notice} />);

const HomeScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const waiting = useSharing().state === 'waiting';
  const notices = useNotices();
  const connected = useConnectedComputers();

  return (
    <Screen tab title={t('common.app')} leading={<Logo width={26} />}>
      <HeroCard />
      <PausedCard />
      {cards(notices.filter((notice) => !isOffer(notice)))}
      <TransportChips />
      <WifiDirectProblem />
      {waiting && <UsbPrompt />}
      {waiting && <GroupCard />}
      {connected.length > 0 && (
        <Section
          title={t('home.connected')}
          aside={t('home.slots', { used: connected.length, max: MAX_CONNECTED })}
        >
          <RowGroup>
            {connected.map((computer) => (
              <ConnectedRow key={computer.id} computer={computer} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Button
        kind="outlined"
        icon="add"
        label={t('computers.pair')}
        onPress={() => navigation.navigate('Pairing')}
      />
      <Section title={t('home.used')}>
        <AllowanceCard />
      </Section>
      {cards(notices.filter(isOffer))}
    </Screen>
  );
};

export default HomeScreen;
