import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { LookupResult } from '../../types/engine';
import { TEST_NAME } from '../../utils/dnsInput';
import Notice from '../ui/Notice';

const ADDRESSES_SHOWN = 2;

const LookupOutcome = ({ result }: { result: LookupResult }) => {
  const { t } = useTranslation();
  const format = useFormat();
  if (!result.ok) {
    return (
      <Notice
        tone="error"
        icon="close-circle"
        title={t('dns.failed')}
        body={t(`dns.cause.${result.cause}`)}
      />
    );
  }

  const lines = [
    `${TEST_NAME}: ${result.addresses.slice(0, ADDRESSES_SHOWN).join(', ')}`,
    t(result.encrypted ? 'dns.fromEncrypted' : 'dns.from', {
      server: result.server ?? t('dns.carrierServer'),
    }),
  ];
  return (
    <Notice
      tone="success"
      icon={result.encrypted ? 'lock-closed' : 'checkmark-circle'}
      title={t('dns.answered', { millis: format.number(result.millis) })}
      body={lines.join('\n')}
    />
  );
};

export default LookupOutcome;
