import { parentPort, receiveMessageOnPort, workerData } from 'node:worker_threads';
import { Frame } from '../../protocol/frames';
import type { PacketDriver } from '../platform';
import { HeldPackets } from './HeldPackets';
import type { Order, PumpSetup, Report } from './orders';
import { Outlet } from './Outlet';
import { openRelay } from './relay';

/**
 * The whole life of the pump's worker: it reads the adapter, seals, and writes the link.
 * It blocks instead of using an event loop, and throws when the adapter is gone.
 */
export function runPump(driver: PacketDriver) {
  if (!parentPort) throw new Error('The pump runs in a worker thread.');
  const main = parentPort;
  const { handle, sent } = workerData as PumpSetup;
  const port = driver.openPort(handle);
  const held = new HeldPackets();
  let outlet = null as Outlet | null;

  const report = (message: Report, transfer?: ArrayBuffer[]) => main.postMessage(message, transfer);

  function openWriter(link: number, way: number | Int32Array) {
    if (typeof way !== 'number')
      return openRelay(way, (bytes) => report({ report: 'write', link, bytes }, [bytes.buffer]));
    if (!driver.openWire) throw new Error('This driver cannot write to a shared socket.');
    return driver.openWire(way);
  }

  function obey(message: Exclude<Order, { order: 'stop' }>) {
    if (message.order === 'carry') {
      outlet?.close();
      outlet = new Outlet(message.link, message.cipher, openWriter(message.link, message.way));
      for (const packet of held.take()) outlet.add(Frame.packet, packet);
    } else if (message.order === 'send') {
      if (outlet?.link === message.link) outlet.add(message.type, Buffer.from(message.text));
    } else {
      if (outlet?.link === message.link) {
        outlet.flush();
        outlet.close();
        outlet = null;
      }
      report({ report: 'released', link: message.link });
    }
  }

  /** Moves at most one batch, so that orders never wait long. True when the adapter is empty. */
  function movePackets(): boolean {
    let packet = port.read();
    if (!outlet || outlet.failed) {
      if (packet) held.hold(packet);
      return !packet;
    }
    let bytes = 0;
    for (; packet; packet = port.read()) {
      bytes += packet.length;
      if (outlet.add(Frame.packet, packet)) break;
    }
    outlet.flush();
    if (bytes > 0 && Atomics.add(sent, 0, bytes) === 0) report({ report: 'active' });
    return !packet;
  }

  try {
    for (;;) {
      const message: Order | undefined = receiveMessageOnPort(main)?.message;
      if (message?.order === 'stop') return;
      if (message) obey(message);
      else if (movePackets()) port.wait();
    }
  } finally {
    outlet?.close();
  }
}
