import { useCommand, usePage } from '../context';
import ProblemNotice from './ProblemNotice';
import Row from './Row';

const ServiceSwitch = ({ enabled }: { enabled: boolean }) => {
  const { t } = usePage();
  const { send, busy, problem } = useCommand();
  return (
    <>
      <div className="card">
        <Row
          as="label"
          icon={busy ? undefined : 'power'}
          tone={enabled ? 'accent' : 'neutral'}
          title={t('window.service.title')}
          detail={t('window.service.text')}
        >
          <input
            type="checkbox"
            role="switch"
            checked={enabled}
            aria-busy={busy}
            onChange={() => busy || send({ type: 'setService', enabled: !enabled })}
          />
        </Row>
      </div>
      <ProblemNotice problem={problem} />
    </>
  );
};

export default ServiceSwitch;
