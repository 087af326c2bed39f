import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { formatFor } from '../../../src/utils/format';
import { createTranslator, pickLanguage } from '../../localization';
import type { Client } from './Client';
import Header from './components/Header';
import StateView from './components/StateView';
import { PageContext } from './context';
import Screens from './screens/Screens';
import { STRINGS } from './strings';

const Window = ({ client }: { client: Client }) => {
  const view = useSyncExternalStore(client.subscribe, client.snapshot);
  const [language, setLanguage] = useState(() => pickLanguage(navigator.languages));
  const page = useMemo(
    () => ({
      t: createTranslator(language, { window: STRINGS[language] }),
      format: formatFor(language),
      run: client.run,
    }),
    [client, language],
  );
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  const status = typeof view === 'object' ? view : null;
  return (
    <PageContext value={page}>
      <Header computerName={status?.computerName} language={language} onLanguage={setLanguage} />
      <main className="column stack">
        {status && <Screens status={status} />}
        {(view === 'closed' || view === 'refused') && (
          <StateView
            icon={view === 'closed' ? 'power' : 'lock-closed'}
            tone="neutral"
            title={page.t(`window.${view}.title`)}
            text={page.t(`window.${view}.text`)}
          />
        )}
      </main>
    </PageContext>
  );
};

export default Window;
