import type { Call, Reply } from '.';
import * as tcp from './tcp';
import * as udp from './udp';

const probes = { ...tcp, ...udp };
const reply = (message: Reply) => process.send?.(message);

process.on('message', async ({ id, name, args }: Call) => {
  try {
    reply({ id, value: await Reflect.apply(probes[name], null, args) });
  } catch (error) {
    reply({ id, error: String(error) });
  }
});
