/** Plays both handshakes from fixed keys. test/vectors/transcript.json is its committed result. */
import { FrameCipher, FRAMES_PER_KEY } from '../../companion/protocol/FrameCipher';
import { Frame, plainFrame } from '../../companion/protocol/frames';
import {
  beginConnecting,
  beginPairing,
  deriveLinkKeys,
  introduction,
  pairingCode,
} from '../../companion/protocol/handshake';
import { fingerprintOf, KeyPair, sha256 } from '../../companion/protocol/keys';
import { encodeDatagram } from '../../dev/computer/udp';
import { NO_ROUTES, respondTo, WELCOME } from './ScriptedPhone';

const hex = (bytes) => Buffer.from(bytes).toString('hex');
const json = (value) => Buffer.from(JSON.stringify(value));
const fixed = (label) => sha256(Buffer.from(`towline transcript: ${label}`));

function describeKey(label) {
  const { publicKey } = new KeyPair(fixed(label));
  const fingerprint = fingerprintOf(publicKey);
  return { privateKey: hex(fixed(label)), publicKey: hex(publicKey), fingerprint };
}

/** Plays the first two messages, and records these and all later frames. */
function record(name, begin, psk?) {
  const [computerEphemeral, phoneEphemeral] = [`${name} computer`, `${name} phone`].map(fixed);
  const { noise, firstHello } = begin(new KeyPair(computerEphemeral));
  const responder = respondTo(
    firstHello,
    new KeyPair(fixed('phone')),
    psk,
    new KeyPair(phoneEphemeral),
  );
  const frames = [];
  const add = (sender, type, plain, wire) =>
    frames.push({ sender, type, plain: hex(plain), wire: hex(wire) });
  const hello = (sender, body) => add(sender, Frame.hello, body, plainFrame(Frame.hello, body));
  const ciphers = {};

  hello('computer', firstHello);
  const answer = responder.write();
  hello('phone', answer);
  noise.read(answer);
  return {
    noise,
    hello,
    sealed(sender, type, body) {
      const { toPhone, toComputer } = deriveLinkKeys(noise);
      ciphers[sender] ??= new FrameCipher(sender === 'computer' ? toPhone : toComputer);
      add(sender, type, body, ciphers[sender].seal(type, body));
    },
    result() {
      const { toPhone, toComputer } = deriveLinkKeys(noise);
      return {
        computerEphemeral: hex(computerEphemeral),
        phoneEphemeral: hex(phoneEphemeral),
        handshakeHash: hex(noise.hash),
        toPhoneKey: hex(toPhone.key),
        toComputerKey: hex(toComputer.key),
        salt: hex(toPhone.salt),
        frames,
      };
    },
  };
}

function playPairing(identity) {
  const link = record('pairing', (ephemeral) => beginPairing(identity, ephemeral));
  const [computerNonce, phoneNonce] = ['Nc', 'Np'].map(fixed);
  const payload = introduction(computerNonce, { name: 'Ноутбук', os: 'linux' });
  link.hello('computer', link.noise.write(payload));
  const control = (sender, message) => link.sealed(sender, Frame.control, json(message));
  control('phone', { kind: 'nonce', nonce: phoneNonce.toString('base64') });
  control('computer', { kind: 'reveal', nonce: computerNonce.toString('base64') });
  control('computer', { kind: 'confirm' });
  control('phone', { kind: 'paired', name: WELCOME.name, group: WELCOME.group });
  link.sealed('computer', Frame.close, json({ reason: 'done' }));
  return {
    computerNonce: hex(computerNonce),
    phoneNonce: hex(phoneNonce),
    introduction: hex(payload),
    code: pairingCode(link.noise.hash, computerNonce, phoneNonce),
    secret: hex(deriveLinkKeys(link.noise).pairingSecret),
    ...link.result(),
  };
}

function playConnecting(identity, secret) {
  const phone = { publicKey: new KeyPair(fixed('phone')).publicKey, secret };
  const link = record(
    'connecting',
    (ephemeral) => beginConnecting(identity, phone, ephemeral),
    secret,
  );
  const control = (sender, message) => link.sealed(sender, Frame.control, json(message));
  control('computer', { kind: 'join', serviceMode: false, waiting: false, maxPacket: 65535 });
  control('phone', WELCOME);
  control('phone', NO_ROUTES);
  control('computer', { kind: 'routesApplied', revision: NO_ROUTES.revision });
  const ends = { from: '10.47.80.2', fromPort: 40000, to: '203.0.113.10', toPort: 7 };
  link.sealed('computer', Frame.packet, encodeDatagram({ ...ends, payload: Buffer.from('ahoy') }));
  link.sealed('phone', Frame.keepalive, Buffer.alloc(0));
  link.sealed('phone', Frame.close, json({ reason: 'stopped' }));
  return link.result();
}

function playRekey({ toPhoneKey, salt }) {
  const first = FRAMES_PER_KEY - 1;
  const [key, saltBytes] = [toPhoneKey, salt].map((text) => Buffer.from(text, 'hex'));
  const cipher = new FrameCipher({ key, salt: saltBytes, counter: first });
  const frames = [first, first + 1, first + 2].map((counter) => {
    const plain = json({ kind: 'echo', id: counter });
    const wire = cipher.seal(Frame.control, plain);
    return { counter, sender: 'computer', type: Frame.control, plain: hex(plain), wire: hex(wire) };
  });
  return { firstKey: toPhoneKey, salt, frames };
}

export function playTranscript() {
  const identity = new KeyPair(fixed('computer'));
  const pairing = playPairing(identity);
  const connecting = playConnecting(identity, Buffer.from(pairing.secret, 'hex'));
  return {
    computer: describeKey('computer'),
    phone: describeKey('phone'),
    pairing,
    connecting,
    rekey: playRekey(connecting),
  };
}
