/** The phone's side of the protocol, for saying what the real engine never would, or only slowly. */
import { randomBytes } from 'node:crypto';
import { FrameCipher } from '../../companion/protocol/FrameCipher';
import { Frame, FrameReader, plainFrame } from '../../companion/protocol/frames';
import { deriveLinkKeys, pairingCode, prologueOf } from '../../companion/protocol/handshake';
import { KeyPair } from '../../companion/protocol/keys';
import { Noise } from '../../companion/protocol/Noise';

export const WELCOME = {
  kind: 'welcome',
  name: 'Pixel 8',
  ipv4: '10.47.80.2/30',
  ipv6: 'fd74:6f77:6c69::2/64',
  gateway: '10.47.80.1',
  dns: '10.47.80.1',
  mtu: 1400,
  mode: 'all',
  transport: 'usb',
  transportPref: 'auto',
  autoReconnect: true,
  group: null,
};

export const NO_ROUTES = {
  kind: 'routes',
  revision: 1,
  reset: true,
  include: [],
  exclude: [],
  dropInclude: [],
  dropExclude: [],
  more: false,
};

/** Gives a responder that has read the first hello. */
export function respondTo(hello, identity, psk, ephemeral = new KeyPair()) {
  const pattern = hello[1] === 1 ? 'XX' : 'IKpsk2';
  const prologue = prologueOf(hello.subarray(0, 2));
  const noise = new Noise({ pattern, initiator: false, prologue, identity, ephemeral, psk });
  noise.read(hello.subarray(2));
  return noise;
}

/** Copies bytes into whatever reads the way a socket's `onread` does. */
export function feed(bytes, space, advance) {
  for (let at = 0; at < bytes.length;) {
    const count = bytes.copy(space(), 0, at);
    at += count;
    advance(count);
  }
}

class ScriptedLink {
  messages = [];
  packets = [];
  keepalives = 0;
  closeReason = null;
  ended = false;
  /** Like a link whose radio has gone out of range. */
  silent = false;
  noise;
  sealer;
  opener;
  nonce = randomBytes(32);
  code;
  reader = new FrameReader((type, body) => this.takeFrame(type, body));

  constructor(
    readonly phone,
    readonly socket,
    readonly transport,
  ) {
    const { reader } = this;
    const keepalive = setInterval(() => this.sealer && this.sendFrame(Frame.keepalive, ''), 5000);
    socket.on('data', (bytes) =>
      feed(bytes, reader.space.bind(reader), reader.advance.bind(reader)),
    );
    socket.on('error', () => {}).on('end', () => socket.end());
    socket.on('close', () => {
      this.ended = true;
      clearInterval(keepalive);
    });
  }

  write(bytes) {
    if (!this.silent && this.socket.writable) this.socket.write(bytes);
  }

  sendFrame(type, body) {
    this.write(this.sealer.seal(type, Buffer.from(body)));
  }

  send(message) {
    this.sendFrame(Frame.control, JSON.stringify(message));
  }

  close(reason) {
    this.sendFrame(Frame.close, JSON.stringify({ reason }));
    this.socket.end();
  }

  welcome(fields = {}, routes = {}) {
    const { name, settings } = this.phone;
    this.send({ ...WELCOME, name, transport: this.transport, ...settings, ...fields });
    this.send({ ...NO_ROUTES, ...routes });
  }

  refuse(reason, retryMs) {
    this.send({ kind: 'refused', reason, retryMs });
    this.close('refused');
  }

  approve() {
    this.phone.secret = deriveLinkKeys(this.noise).pairingSecret;
    this.send({ kind: 'paired', name: this.phone.name, group: this.phone.settings.group ?? null });
    this.close('done');
  }

  takeFrame(type, body) {
    if (type === Frame.hello) return this.takeHello(body);
    const plain = this.opener.open(type, Buffer.from(body));
    if (type === Frame.packet) this.packets.push(plain);
    if (type === Frame.keepalive) this.keepalives++;
    if (type === Frame.close) this.closeReason = JSON.parse(plain).reason;
    if (type === Frame.control) this.takeMessage(JSON.parse(plain));
  }

  takeHello(body) {
    if (this.noise) {
      this.messages.push(JSON.parse(this.noise.read(body).subarray(32)));
    } else {
      let refusal = this.phone.unsealedClose;
      try {
        this.noise = respondTo(body, this.phone.identity, this.phone.secret);
      } catch {
        refusal ??= 5;
      }
      if (body[1] === 1 && !this.phone.pairingOpen) refusal ??= 3;
      if (refusal) return this.socket.end(plainFrame(Frame.close, Buffer.of(refusal)));
      this.write(plainFrame(Frame.hello, this.noise.write()));
    }
    if (!this.noise.finished) return;
    const { toPhone, toComputer } = deriveLinkKeys(this.noise);
    [this.opener, this.sealer] = [new FrameCipher(toPhone), new FrameCipher(toComputer)];
    this.reader.expectSealed();
    if (this.messages.length > 0)
      this.send({ kind: 'nonce', nonce: this.nonce.toString('base64') });
  }

  takeMessage(message) {
    this.messages.push(message);
    if (message.kind === 'reveal') {
      this.code = pairingCode(this.noise.hash, Buffer.from(message.nonce, 'base64'), this.nonce);
      this.phone.pairings.push(this);
    }
    if (message.kind !== 'join') return;
    this.phone.link?.close('replaced');
    this.phone.link = this;
    this.phone.joins.push(message);
    this.phone.onJoin(this);
  }
}

export class ScriptedPhone {
  identity = new KeyPair();
  secret = randomBytes(32);
  /** Fields of its welcome. */
  settings = {};
  pairingOpen = false;
  unsealedClose = null;
  onJoin = (link) => link.welcome();
  joins = [];
  pairings = [];
  /** The link of the latest join. */
  link;

  constructor(public name = WELCOME.name) {}

  accept(socket, transport) {
    return new ScriptedLink(this, socket, transport);
  }

  /** Its entry in the key file of a paired computer. */
  record() {
    return {
      publicKey: this.identity.publicKey.toString('base64'),
      secret: this.secret.toString('base64'),
      name: this.name,
      group: this.settings.group ?? null,
      transportPref: this.settings.transportPref ?? 'auto',
      address: null,
    };
  }
}

export function keyFileText(...phones) {
  const privateKey = randomBytes(32).toString('base64');
  const records = phones.map((phone) => phone.record());
  return JSON.stringify({ version: 1, privateKey, computerName: 'Laptop', phones: records });
}
