import { randomUUID } from 'node:crypto';
import { BroadcastChannel, receiveMessageOnPort, type MessagePort } from 'node:worker_threads';
import type { Adapter, AdapterPort, NetworkPlan } from '../../companion/core/platform';

interface Handle {
  channel: string;
  /** One shared cell, which is 1 once there is a reason to stop waiting. */
  alarm: Int32Array;
}

/** An adapter that belongs to no operating system, and so needs no root. */
export class StandInAdapter implements Adapter {
  readonly handle: Handle = {
    channel: randomUUID(),
    alarm: new Int32Array(new SharedArrayBuffer(4)),
  };
  readonly maxPacket = 65_535;
  /** Null while it is blank, and once it is closed. */
  plan: NetworkPlan | null = null;
  private readonly channel = new BroadcastChannel(this.handle.channel);

  constructor(readonly write: (packet: Buffer) => void) {}

  /** A packet from one of the computer's programs. */
  send(packet: Uint8Array) {
    // The copy keeps the rest of a pooled buffer out of the message.
    if (this.plan) this.post(new Uint8Array(packet));
  }

  /** As when an administrator deletes it. */
  vanish() {
    this.plan = null;
    this.post('gone');
  }

  wake() {
    Atomics.store(this.handle.alarm, 0, 1);
    Atomics.notify(this.handle.alarm, 0);
  }

  async apply(plan: NetworkPlan) {
    this.plan = plan;
  }

  async close() {
    this.plan = null;
    this.channel.close();
  }

  private post(message: Uint8Array | 'gone') {
    this.channel.postMessage(message);
    this.wake();
  }
}

export function openStandInPort({ channel, alarm }: Handle): AdapterPort {
  // Node polls a channel like a port, which its types do not say.
  const inbox = new BroadcastChannel(channel).unref() as unknown as MessagePort;
  return {
    read() {
      const message = receiveMessageOnPort(inbox)?.message ?? null;
      if (message === 'gone') throw new Error('The adapter is gone.');
      return message;
    },
    wait() {
      Atomics.wait(alarm, 0, 0);
      Atomics.store(alarm, 0, 0);
    },
  };
}
