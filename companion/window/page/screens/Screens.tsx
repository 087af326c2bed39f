import { useEffect, useState } from 'react';
import type { Status } from '../../../core/status';
import { usePage } from '../context';
import FindScreen from './FindScreen';
import HomeScreen from './HomeScreen';
import PairingScreen from './PairingScreen';

/** Picks the screen that fits the status. */
const Screens = ({ status }: { status: Status }) => {
  const { run } = usePage();
  const [isAdding, setAdding] = useState(false);
  const { pairing, phones } = status;

  const justPaired = pairing?.step === 'paired' ? pairing.phone.fingerprint : null;
  useEffect(() => {
    if (!justPaired) return;
    setAdding(false);
    void run({ type: 'connect', phone: justPaired, wait: true }).then(() =>
      run({ type: 'cancelPairing' }),
    );
  }, [justPaired, run]);

  if (pairing && pairing.step !== 'paired') return <PairingScreen pairing={pairing} />;
  if (phones.length === 0) return <FindScreen status={status} />;
  if (isAdding) return <FindScreen status={status} onBack={() => setAdding(false)} />;
  return <HomeScreen status={status} onPair={() => setAdding(true)} />;
};

export default Screens;
