import type { PairingStatus } from '../../../core/status';
import { describeProblem } from '../../../localization';
import Button from '../components/Button';
import StateView from '../components/StateView';
import { usePage } from '../context';

const PairingScreen = ({ pairing }: { pairing: Exclude<PairingStatus, { step: 'paired' }> }) => {
  const { t, run } = usePage();
  const leave = () => run({ type: 'cancelPairing' });
  const answer = (matches: boolean) => () => run({ type: 'answerPairing', matches });
  const cancel = (
    <Button kind="outlined" onClick={leave}>
      {t('window.cancel')}
    </Button>
  );

  if (pairing.step === 'searching')
    return <StateView title={t('connection.connecting')}>{cancel}</StateView>;
  if (pairing.step === 'failed')
    return (
      <StateView
        icon="close"
        tone="error"
        title={t('window.code.failed')}
        text={describeProblem(t, pairing.problem)}
      >
        <Button onClick={leave}>{t('window.code.again')}</Button>
      </StateView>
    );

  const { step, code, fingerprint } = pairing;
  return (
    <StateView
      icon={step === 'compare' ? 'shield-checkmark-outline' : undefined}
      title={t(`window.code.${step}`)}
      text={t(`window.code.${step}Text`)}
    >
      <div
        className="code figure"
        role="img"
        aria-label={t('window.code.label', { code: [...code].join(' ') })}
      >
        {[...code].map((digit, at) => (
          <code key={at}>{digit}</code>
        ))}
      </div>
      <p className="small secondary">
        {t('window.code.fingerprint')} <code>{fingerprint}</code>
      </p>
      {step === 'approve' ? (
        cancel
      ) : (
        <div className="actions">
          <Button kind="outlined" onClick={answer(false)}>
            {t('window.code.differ')}
          </Button>
          <Button onClick={answer(true)}>{t('window.code.match')}</Button>
        </div>
      )}
    </StateView>
  );
};

export default PairingScreen;
