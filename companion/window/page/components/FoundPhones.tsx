import { useEffect } from 'react';
import type { FoundPhone } from '../../../core/status';
import { useCommand, usePage } from '../context';
import Button from './Button';
import ProblemNotice from './ProblemNotice';
import Row from './Row';

const SEARCH_PAUSE_MS = 1500;

/** Keeps searching for as long as it is shown. */
const FoundPhones = ({ found }: { found: FoundPhone[] }) => {
  const { t, run } = usePage();
  const { send, problem } = useCommand();
  useEffect(() => {
    let isShown = true;
    const search = async () => {
      if (!isShown) return;
      if (!document.hidden) await run({ type: 'search' });
      setTimeout(search, SEARCH_PAUSE_MS);
    };
    void search();
    return () => void (isShown = false);
  }, [run]);

  return (
    <>
      <ul className="card" aria-live="polite">
        {found.length === 0 && (
          <Row title={t('window.pair.looking')} detail={t('window.pair.lookingHint')} />
        )}
        {found.map(({ address, transport, fingerprint, name, pairingOpen }) => (
          <Row
            key={address}
            icon="phone-portrait-outline"
            tone={pairingOpen ? 'accent' : 'neutral'}
            title={`${name ?? t('window.pair.phone')} · ${t(`transport.${transport}`)}`}
            detail={pairingOpen ? <code>{fingerprint}</code> : t('window.pair.notOpen')}
          >
            <Button disabled={!pairingOpen} onClick={() => send({ type: 'pair', address })}>
              {t('window.pair.pair')}
            </Button>
          </Row>
        ))}
      </ul>
      <ProblemNotice problem={problem} />
    </>
  );
};

export default FoundPhones;
