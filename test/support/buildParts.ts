/** Builds once, before the workers start, so that no test's time limit pays for a compiler. */
export default async function buildParts() {
  const { buildHost } = await import('../../dev/host/build');
  await buildHost();
}
