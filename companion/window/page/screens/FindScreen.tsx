import type { Status } from '../../../core/status';
import Button from '../components/Button';
import FoundPhones from '../components/FoundPhones';
import { TRANSPORT_ICONS } from '../components/Icon';
import JoinForm from '../components/JoinForm';
import ProblemNotice from '../components/ProblemNotice';
import Row from '../components/Row';
import { usePage } from '../context';

interface FindScreenProps {
  status: Status;
  onBack?(): void;
}

const FindScreen = ({ status: { found, connection }, onBack }: FindScreenProps) => {
  const { t } = usePage();
  const phones = found ?? [];
  return (
    <>
      <div className="intro spread">
        <div className="words">
          <h1 className="display">{t('window.pair.title')}</h1>
          <p className="lead secondary">{t('window.pair.text')}</p>
        </div>
        {onBack && (
          <Button kind="outlined" onClick={onBack}>
            {t('window.back')}
          </Button>
        )}
      </div>
      {connection.state === 'off' && !onBack && <ProblemNotice problem={connection.problem} />}
      <ol className="steps">
        <li>
          <h2 className="heading">{t('window.pair.open')}</h2>
          <p className="secondary">{t('window.pair.openText')}</p>
        </li>
        <li>
          <h2 className="heading">{t('window.pair.link')}</h2>
          <ul className="card">
            {(['usb', 'wifi_direct'] as const).map((transport) => {
              const linked = phones.some((phone) => phone.transport === transport);
              return (
                <li key={transport}>
                  <Row
                    as="div"
                    icon={linked ? 'checkmark' : TRANSPORT_ICONS[transport]}
                    tone={linked ? 'success' : 'neutral'}
                    title={t(`transport.${transport}`)}
                    detail={t(`window.pair.${transport}`)}
                  />
                  {transport === 'wifi_direct' && <JoinForm joined={linked} />}
                </li>
              );
            })}
          </ul>
        </li>
        <li>
          <h2 className="heading">{t('window.pair.choose')}</h2>
          <FoundPhones found={phones} />
        </li>
      </ol>
    </>
  );
};

export default FindScreen;
