import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import type { Tone } from '../../../../src/styles/palettes';
import type { ConnectionStatus, Status } from '../../../core/status';
import { describeConnection } from '../../../localization';
import { useCommand, usePage } from '../context';
import Button from './Button';
import Disc from './Disc';
import Icon, { TRANSPORT_ICONS, type IconName } from './Icon';
import ProblemNotice from './ProblemNotice';
import SpeedGraph from './SpeedGraph';

interface Summary {
  state: 'online' | 'paused' | 'noData' | Exclude<ConnectionStatus['state'], 'connected'>;
  tone: Tone;
  icon?: IconName;
  text: string;
}

function summarize(t: TFunction, connection: ConnectionStatus): Summary {
  const text = describeConnection(t, connection);
  switch (connection.state) {
    case 'off':
      return connection.problem
        ? { state: 'off', tone: 'error', icon: 'alert', text }
        : { state: 'off', tone: 'neutral', icon: 'power', text: t('window.offHint') };
    case 'waiting':
      return { state: 'waiting', tone: 'warning', icon: 'hourglass-outline', text };
    case 'connecting':
    case 'reconnecting':
      return { state: connection.state, tone: 'accent', text };
    case 'connected': {
      const { paused, uplink, transport } = connection;
      const withCure = (key: string) => `${t(key)} ${t(`window.cure.${key}`)}`;
      if (paused)
        return {
          state: 'paused',
          tone: 'warning',
          icon: 'pause',
          text: withCure(`paused.${paused}`),
        };
      if (uplink !== 'up')
        return {
          state: 'noData',
          tone: 'error',
          icon: 'cellular',
          text: withCure(`uplink.${uplink}`),
        };
      return { state: 'online', tone: 'accent', icon: TRANSPORT_ICONS[transport], text };
    }
  }
}

const Hero = ({ status: { connection, speed } }: { status: Status }) => {
  const { t, format } = usePage();
  const { send, problem } = useCommand();
  const { state, tone, icon, text } = summarize(t, connection);
  const title = t(`window.state.${state}`);
  useEffect(() => {
    document.title = `${title} · Towline`;
    return () => void (document.title = 'Towline');
  }, [title]);

  const connect = () => send({ type: 'connect', wait: true });
  const disconnect = () => send({ type: 'disconnect' });
  const isOff = state === 'off';
  const isTrying = state === 'connecting' || state === 'waiting';
  return (
    <>
      <section className="hero stack" data-state={state}>
        <div className="summary">
          <Disc icon={icon} tone={tone} />
          <h1 className="display">{title}</h1>
          <div className="actions">
            {state === 'waiting' && <Button onClick={connect}>{t('window.tryNow')}</Button>}
            <Button kind={isOff ? 'main' : 'outlined'} onClick={isOff ? connect : disconnect}>
              {t(isOff ? 'window.connect' : isTrying ? 'window.cancel' : 'window.disconnect')}
            </Button>
          </div>
        </div>
        <p className="lead" role="status">
          {text}
        </p>
        {state === 'online' && (
          <>
            <dl className="speeds">
              {(['down', 'up'] as const).map((way) => (
                <div key={way}>
                  <dt className="small">
                    <Icon name={`arrow-${way}`} /> {t(`window.speed.${way}`)}
                  </dt>
                  <dd className="figure">{format.speed(speed[way])}</dd>
                </div>
              ))}
            </dl>
            <SpeedGraph speed={speed} />
          </>
        )}
      </section>
      <ProblemNotice problem={problem} />
    </>
  );
};

export default Hero;
