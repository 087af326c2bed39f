import type { AdapterPort, PacketDriver } from '../core/platform';
import { type Api, createApi, type LoadLibrary, loadLibrary } from './api';
import { ERROR_NO_MORE_ITEMS, INFINITE, WAIT_OBJECT_0 } from './api/system';
import { check, failure } from './calls';
import { SegmentJoiner } from './segments/join';
import { MAX_PACKET } from './segments/tcpPacket';

function openPort(api: Api, session: unknown): AdapterPort {
  const readable = api.WintunGetReadWaitEvent(session);
  const packet = Buffer.alloc(MAX_PACKET);
  const size = new Uint32Array(1);

  const joiner = new SegmentJoiner(() => {
    const slot = api.WintunReceivePacket(session, size);
    if (!slot) {
      check(api, 'adapter_failed', api.GetLastError(), ERROR_NO_MORE_ITEMS);
      return null;
    }
    api.RtlMoveMemory(packet, slot, size[0]);
    api.WintunReleaseReceivePacket(session, slot);
    return packet.subarray(0, size[0]);
  });

  return {
    read: () => joiner.read(),
    wait() {
      if (api.WaitForSingleObject(readable, INFINITE) !== WAIT_OBJECT_0) {
        throw failure(api, 'adapter_failed');
      }
    },
  };
}

export function createWindowsDriver(load: LoadLibrary = loadLibrary): PacketDriver {
  const api = createApi(load);
  return { openPort: (session) => openPort(api, session) };
}
