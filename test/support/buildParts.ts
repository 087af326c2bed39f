import { buildHost } from '../../dev/host/build';
import { buildPage } from '../../dev/workbench/server/page';

/** Builds once, before the workers start, so that no test's time limit pays for a compiler. */
export default async function buildParts({ name }) {
  await Promise.all([buildHost(), name === 'browser' && buildPage()]);
}
