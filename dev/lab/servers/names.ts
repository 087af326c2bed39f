import type { Socket } from 'node:net';
import dns, { type Answer, type Question } from 'dns-packet';
import { TEST_NAME } from '../../../src/utils/dnsInput';
import { DOMAIN, SERVER, SERVER_V6 } from '../addresses';

const FORMAT_ERROR = 1;
const NO_SUCH_NAME = 3;

function records({ name, type }: Question): Answer[] | null {
  if (name !== TEST_NAME && !`.${name.toLowerCase()}`.endsWith(`.${DOMAIN}`)) return null;
  if (type !== 'A' && type !== 'AAAA') return [];
  return [{ name, type, ttl: 60, data: type === 'A' ? SERVER : SERVER_V6 }];
}

/** Knows example.test with every name under it, and the name that the DNS screen tests. */
export function answerQuery(message: Buffer): Buffer {
  try {
    const { id, questions = [] } = dns.decode(message);
    const answers = records(questions[0]);
    const flags = dns.RECURSION_DESIRED | dns.RECURSION_AVAILABLE | (answers ? 0 : NO_SUCH_NAME);
    return dns.encode({ type: 'response', id, flags, questions, answers: answers ?? [] });
  } catch {
    return dns.encode({ type: 'response', flags: FORMAT_ERROR });
  }
}

export function answerStream(socket: Socket) {
  let pending = Buffer.alloc(0);
  socket.on('data', (data) => {
    pending = Buffer.concat([pending, data]);
    while (pending.length >= 2 && pending.length >= 2 + pending.readUInt16BE()) {
      const end = 2 + pending.readUInt16BE();
      const answer = answerQuery(pending.subarray(2, end));
      socket.write(Buffer.concat([Buffer.of(answer.length >> 8, answer.length), answer]));
      pending = pending.subarray(end);
    }
  });
}
