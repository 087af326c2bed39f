/**
 * AES-256-GCM from the OpenSSL that Node exports for addons. Node's own cipher makes an object and
 * a buffer for every message, which costs more than a packet's encryption and keeps the collector busy.
 */
import koffi from 'koffi';
import { TAG_BYTES } from './frames';

const openssl = koffi.load(null);
const aes256Gcm = openssl.func('void *EVP_aes_256_gcm()');
const newContext = openssl.func('void *EVP_CIPHER_CTX_new()');
const freeContext = openssl.func('void EVP_CIPHER_CTX_free(void *)');
const init = openssl.func('int EVP_CipherInit_ex(void *, void *, void *, void *, void *, int)');
const update = openssl.func('int EVP_CipherUpdate(void *, void *, void *, void *, int)');
const finish = openssl.func('int EVP_CipherFinal_ex(void *, void *, void *)');
const control = openssl.func('int EVP_CIPHER_CTX_ctrl(void *, int, int, void *)');

const GET_TAG = 0x10;
const SET_TAG = 0x11;
const [DECRYPT, ENCRYPT] = [0, 1];

const contexts = new FinalizationRegistry(freeContext);
const written = Buffer.alloc(4);

export class Gcm {
  /** Set it before each message. */
  readonly nonce = Buffer.alloc(12);
  private readonly context = newContext();

  constructor(key: Uint8Array) {
    contexts.register(this, this.context);
    const isReady =
      this.context &&
      key.length === 32 &&
      init(this.context, aes256Gcm(), null, key, null, ENCRYPT) === 1;
    if (!isReady) throw new Error('The cipher could not be set up.');
  }

  /** Fills `sealed` with the ciphertext and its tag. */
  seal(associated: Uint8Array, plain: Uint8Array, sealed: Buffer) {
    const isSealed =
      sealed.length === plain.length + TAG_BYTES &&
      this.transform(ENCRYPT, associated, plain, sealed) &&
      finish(this.context, sealed, written) === 1 &&
      control(this.context, GET_TAG, TAG_BYTES, sealed.subarray(plain.length)) === 1;
    if (!isSealed) throw new Error('A frame could not be sealed.');
  }

  /** Decrypts in place, and gives the plain part. Throws unless the tag is right. */
  open(associated: Uint8Array, sealed: Buffer): Buffer {
    const body = sealed.subarray(0, -TAG_BYTES);
    const isAuthentic =
      sealed.length >= TAG_BYTES &&
      this.transform(DECRYPT, associated, body, sealed) &&
      control(this.context, SET_TAG, TAG_BYTES, sealed.subarray(body.length)) === 1 &&
      finish(this.context, sealed, written) === 1;
    if (!isAuthentic) throw new Error('A frame failed authentication.');
    return body;
  }

  private transform(direction: number, associated: Uint8Array, input: Uint8Array, output: Buffer) {
    return (
      init(this.context, null, null, null, this.nonce, direction) === 1 &&
      update(this.context, null, written, associated, associated.length) === 1 &&
      update(this.context, output, written, input, input.length) === 1
    );
  }
}
