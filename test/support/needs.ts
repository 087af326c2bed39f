import { describe, test } from 'vitest';
import which from 'which';

function findMissing({ root = false, tools = [], env = [] }) {
  return [
    ...(root && process.getuid?.() !== 0 ? ['root'] : []),
    ...tools.filter((tool) => !which.sync(tool, { nothrow: true })),
    ...env.filter((name) => !process.env[name]).map((name) => `$${name}`),
  ];
}

/** A suite that says what it lacks and skips, or fails where TOWLINE_NO_SKIPS is set. */
export function describeWith(needs, name, suite) {
  const missing = findMissing(needs);
  if (missing.length === 0) return describe(name, suite);
  const reason = `needs ${missing.join(', ')}`;
  if (!process.env.TOWLINE_NO_SKIPS) return describe.skip(`${name} (skipped: ${reason})`, suite);
  return test(name, () => {
    throw new Error(`This suite ${reason}.`);
  });
}
