import type { TFunction } from 'i18next';
import { createContext, useContext, useState } from 'react';
import type { Format } from '../../../src/utils/format';
import type { Command } from '../../core/commands';
import type { Problem } from '../../core/errors';
import type { Client } from './Client';

interface Page {
  t: TFunction;
  format: Format;
  run: Client['run'];
}

export const PageContext = createContext<Page | null>(null);

export function usePage(): Page {
  const page = useContext(PageContext);
  if (!page) throw new Error('usePage needs the Window around it.');
  return page;
}

/** Runs commands for one part of the page, which shows their progress and their failure. */
export function useCommand() {
  const { run } = usePage();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);

  async function send(command: Command): Promise<boolean> {
    setBusy(true);
    setProblem(null);
    const failure = await run(command);
    setBusy(false);
    setProblem(failure);
    return failure === null;
  }

  return { send, busy, problem };
}
