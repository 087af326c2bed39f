import { useState } from 'react';
import type { PairedPhone, Status } from '../../../core/status';
import { useCommand, usePage } from '../context';
import Button from './Button';
import ForgetDialog from './ForgetDialog';
import ProblemNotice from './ProblemNotice';
import Row from './Row';
import Section from './Section';

interface PairedPhonesProps {
  status: Status;
  onPair(): void;
}

const PairedPhones = ({ status: { phones, connection }, onPair }: PairedPhonesProps) => {
  const { t } = usePage();
  const { send, problem } = useCommand();
  const [forgetting, setForgetting] = useState<PairedPhone | null>(null);
  const inUse = 'phone' in connection ? connection.phone.fingerprint : null;

  const answer = (forget: boolean) => {
    if (forget) void send({ type: 'forget', phone: forgetting?.fingerprint });
    setForgetting(null);
  };
  const pairAnother = (
    <Button kind="plain" onClick={onPair}>
      {t('window.phones.pairAnother')}
    </Button>
  );
  return (
    <Section title={t('window.phones.title')} action={pairAnother}>
      <ul className="card">
        {phones.map((phone) => (
          <Row
            key={phone.fingerprint}
            icon="phone-portrait-outline"
            tone={phone.fingerprint === inUse ? 'accent' : 'neutral'}
            title={phone.name}
            detail={<code>{phone.fingerprint}</code>}
          >
            {phones.length > 1 && phone.fingerprint !== inUse && (
              <Button
                kind="outlined"
                onClick={() => send({ type: 'connect', phone: phone.fingerprint, wait: true })}
              >
                {t('window.phones.use')}
              </Button>
            )}
            <Button kind="outlined" onClick={() => setForgetting(phone)}>
              {t('window.phones.forget')}
            </Button>
          </Row>
        ))}
      </ul>
      <ProblemNotice problem={problem} />
      {forgetting && <ForgetDialog name={forgetting.name} onAnswer={answer} />}
    </Section>
  );
};

export default PairedPhones;
