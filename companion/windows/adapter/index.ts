import type { Adapter } from '../../core/platform';
import type { Api } from '../api';
import { ERROR_ALREADY_EXISTS } from '../api/system';
import { guid, type Pointer } from '../api/types';
import { failure, inBackground } from '../calls';
import { ADAPTER_GUID, PRODUCT } from '../names';
import { markAdapterMetered } from '../network/metered';
import { watchInterfaces } from '../network/watchInterfaces';
import { splitPacket } from '../segments/split';
import { MAX_PACKET } from '../segments/tcpPacket';
import { AdapterSetup } from './AdapterSetup';

const RING_BYTES = 4 * 1024 * 1024;

/** The adapter lives as long as its handle, so a crash removes it with its routes and DNS. */
async function startWintun(api: Api) {
  const identity = [PRODUCT, PRODUCT, guid(ADAPTER_GUID)];
  const { result: device, lastError } = await inBackground(
    api,
    api.WintunCreateAdapter,
    ...identity,
  );
  if (!device) {
    const problem = lastError === ERROR_ALREADY_EXISTS ? 'adapter_busy' : 'adapter_failed';
    throw failure(api, problem, lastError);
  }
  const session = api.WintunStartSession(device, RING_BYTES);
  if (!session) {
    const error = failure(api, 'adapter_failed');
    await inBackground(api, api.WintunCloseAdapter, device);
    throw error;
  }
  const luid = [0n];
  api.WintunGetAdapterLUID(device, luid);
  return { device, session, luid: String(luid[0]) };
}

/** Drops the packet when the ring is full. */
function sendPacket(api: Api, session: Pointer, packet: Buffer): void {
  const slot = api.WintunAllocateSendPacket(session, packet.length);
  if (!slot) return;
  api.RtlMoveMemory(slot, packet, packet.length);
  api.WintunSendPacket(session, slot);
}

export async function openAdapter(api: Api): Promise<Adapter> {
  markAdapterMetered(api);
  const { device, session, luid } = await startWintun(api);
  const setup = new AdapterSetup(api, luid);
  const send = (segment: Buffer) => sendPacket(api, session, segment);
  let mtu = MAX_PACKET;
  // Wintun frees the session's memory when it ends, so a late call would crash the process.
  let open = true;

  let queue = Promise.resolve();
  const inTurn = (step: () => void | Promise<void>) => (queue = queue.then(step, step));
  const unwatch = watchInterfaces(api, (interfaces) => inTurn(() => setup.adaptTo(interfaces)));

  return {
    handle: session,
    maxPacket: MAX_PACKET,
    write(packet) {
      if (open) splitPacket(packet, mtu, send);
    },
    wake() {
      if (open) api.SetEvent(api.WintunGetReadWaitEvent(session));
    },
    apply(plan) {
      mtu = plan.mtu;
      return inTurn(() => setup.apply(plan));
    },
    async close() {
      if (!open) return;
      open = false;
      unwatch();
      await inTurn(() => setup.close());
      api.WintunEndSession(session);
      await inBackground(api, api.WintunCloseAdapter, device);
    },
  };
}
