import { useEffect, useState, type FormEvent } from 'react';
import { useCommand, usePage } from '../context';
import Button from './Button';
import Notice from './Notice';
import ProblemNotice from './ProblemNotice';

/** The system does not say that a passphrase was wrong, so silence for this long does. */
const JOIN_MS = 30_000;

const FIELDS = [
  { name: 'network', placeholder: 'DIRECT-' },
  { name: 'passphrase', placeholder: undefined },
];

const JoinForm = ({ joined }: { joined: boolean }) => {
  const { t } = usePage();
  const { send, busy, problem } = useCommand();
  const [progress, setProgress] = useState<'idle' | 'joining' | 'overdue'>('idle');
  useEffect(() => {
    if (progress !== 'joining') return;
    const timer = setTimeout(() => setProgress('overdue'), JOIN_MS);
    return () => clearTimeout(timer);
  }, [progress]);

  async function join(event: FormEvent<HTMLFormElement>) {
    event.preventDefault();
    const form = new FormData(event.currentTarget);
    const [name, passphrase] = FIELDS.map((field) => String(form.get(field.name)));
    setProgress('idle');
    if (await send({ type: 'joinGroup', name, passphrase })) setProgress('joining');
  }

  return (
    <form className="join" onSubmit={join}>
      {FIELDS.map((field) => (
        <label key={field.name} className="field label">
          {t(`window.pair.${field.name}`)}
          <input {...field} maxLength={100} autoComplete="off" spellCheck={false} />
        </label>
      ))}
      <Button type="submit" kind="outlined" disabled={busy}>
        {t('window.pair.join')}
      </Button>
      <ProblemNotice
        problem={progress === 'overdue' && !joined ? { code: 'join_failed' } : problem}
      />
      {progress === 'joining' && !joined && (
        <Notice tone="accent" icon="wifi" text={t('window.pair.joining')} />
      )}
    </form>
  );
};

export default JoinForm;
