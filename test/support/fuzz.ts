/** fast-check's settings: seeded and quick, or endless until the time is up under `npm run fuzz`. */
export function fuzzParameters(numRuns = 200) {
  const seconds = Number(process.env.TOWLINE_FUZZ_SECONDS);
  if (!seconds) return { seed: 47800, numRuns };
  return { numRuns: Number.POSITIVE_INFINITY, interruptAfterTimeLimit: seconds * 1000 };
}
