import { afterAll, beforeAll } from 'vitest';
import { LAB_TOOLS, startLab } from '../../dev/lab';
import { describeWith } from './needs';

/**
 * A suite with one lab, which is filled in before its tests and hooks run. `tools` names the
 * programs that the suite runs, and the other options go to `startLab`.
 */
export function describeLab(name, { tools = [], env = [], ...options }, suite) {
  describeWith({ root: true, tools: [...LAB_TOOLS, ...tools], env }, name, () => {
    const lab = {};
    beforeAll(async () => void Object.assign(lab, await startLab(options)));
    afterAll(() => lab.stop?.());
    suite(lab);
  });
}
