import { runPump } from '../../companion/core/pump/runPump';
import { createWindowsDriver } from '../../companion/windows/driver';
import { loadWithStandIns } from './loadWithStandIns';

runPump(createWindowsDriver(loadWithStandIns));
