import type { Allowance } from '../../../../src/types/engine';
import type { PauseReason } from '../../../core/status';
import { usePage } from '../context';
import Section from './Section';

const PERIODS = ['daily', 'monthly', 'computer'] as const;
const WARNING_SHARE = 0.8;

const Meter = ({ label, used, limit }: { label: string; used: number; limit: number }) => {
  const share = Math.min(1, used / limit);
  const tone = share === 1 ? 'error' : share >= WARNING_SHARE ? 'warning' : 'accent';
  return (
    <div
      className="meter"
      data-tone={tone}
      role="progressbar"
      aria-label={label}
      aria-valuenow={Math.floor(share * 100)}
    >
      {share > 0 && <div style={{ width: `${share * 100}%` }} />}
    </div>
  );
};

const Usage = ({ usage }: { usage: Record<PauseReason, Allowance> }) => {
  const { t, format } = usePage();
  return (
    <Section title={t('window.usage.title')}>
      <ul className="card usage">
        {PERIODS.map((period) => {
          const { used, limit } = usage[period];
          const label = t(`usage.${period}`);
          return (
            <li key={period}>
              <span className="small secondary">{label}</span>
              <span className="title">{format.bytes(used)}</span>
              {limit === null ? <div className="meter" /> : <Meter {...{ label, used, limit }} />}
              <span className="caption secondary">
                {limit === null
                  ? t('window.usage.noLimit')
                  : t('window.usage.left', {
                      left: format.bytes(Math.max(0, limit - used)),
                      limit: format.bytes(limit),
                    })}
              </span>
            </li>
          );
        })}
      </ul>
    </Section>
  );
};

export default Usage;
