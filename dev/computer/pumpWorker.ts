import { runPump } from '../../companion/core/pump/runPump';
import { openStandInPort } from './StandInAdapter';

runPump({ openPort: openStandInPort });
