import { runCli } from '../../companion/cli/runCli';
import { createWindowsPlatform } from '../../companion/windows';
import { loadWithStandIns } from './loadWithStandIns';

await runCli(createWindowsPlatform(loadWithStandIns));
