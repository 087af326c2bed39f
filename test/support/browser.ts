import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { openWorkbench } from '../../dev/workbench/driver';
import { describeWith } from './needs';

/** A suite with one workbench in Chromium, which is filled in before its tests and hooks run. */
export function describeApp(name, options, suite) {
  describeWith({ tools: ['chromium'] }, name, () => {
    const app = {};
    beforeAll(async () => void Object.assign(app, await openWorkbench(options)));
    afterEach(() => expect([app.logged.splice(0), app.server.host.output()]).toEqual([[], '']));
    afterAll(() => app.close?.());
    suite(app);
  });
}

/** One record, as it stands in the phone's storage. */
export async function stored({ phone }, record) {
  const text = await phone.evaluate(`bench.services.storage.dump()['towline.${record}']`);
  return text ? JSON.parse(text).data : null;
}
