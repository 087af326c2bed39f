import { useSyncExternalStore } from 'react';
import type { Store } from '../../../src/store';
import type { DemoSize } from '../../demo';
import type { Bench } from './Bench';
import ComputersSection from './ComputersSection';
import HardwareSection from './HardwareSection';

const Panel = ({ bench, store }: { bench: Bench; store: Store }) => {
  useSyncExternalStore(bench.subscribe, () => bench.revision);
  if (!bench.isConnected)
    return (
      <p role="alert">The workbench has stopped, or moved to another tab. Reload to go on here.</p>
    );

  const { background, notifications, system } = bench.services;
  const warnings = new Map(notifications.posted.map((warning) => [warning.id, warning])).values();
  const shade = [background.plan?.notification ?? [], ...warnings].flat();
  const load = (size: DemoSize) => () => bench.loadDemo(size, store.getState());
  return (
    <>
      <h1>Towline workbench</h1>
      <p>
        This is the real app on the real engine. Tap “Pair new computer” on the phone, add a
        computer here, and compare the codes.
      </p>
      <ComputersSection bench={bench} />
      <section aria-label="Notifications">
        <h2>Notifications</h2>
        {shade.length === 0 && <p>None.</p>}
        {shade.map(({ title, body }) => (
          <div key={title}>
            <h3>{title}</h3>
            <p>{body}</p>
          </div>
        ))}
        {system.opened.length > 0 && (
          <p>The app last opened Android’s “{system.opened.at(-1)}” settings.</p>
        )}
      </section>
      <HardwareSection bench={bench} />
      <div className="row">
        <button onClick={load('typical')}>Load demo history</button>
        <button onClick={load('full')}>Fill storage</button>
        <button onClick={() => bench.send({ order: 'restartEngine' })}>Kill the engine</button>
        <button onClick={() => bench.reinstall()}>Reinstall the app</button>
      </div>
    </>
  );
};

export default Panel;
