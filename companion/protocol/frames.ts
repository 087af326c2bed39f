export const Frame = { hello: 1, packet: 2, keepalive: 3, control: 4, close: 5 } as const;

export const HEADER_BYTES = 5;
export const TAG_BYTES = 16;
export const MAX_BODY_BYTES = 65_535;
export const MAX_FRAME_BYTES = HEADER_BYTES + MAX_BODY_BYTES + TAG_BYTES;

/** What the length field, which counts the type and the body, may hold. */
const PLAIN_LENGTHS = { min: 1, max: 1024 };
const SEALED_LENGTHS = { min: 1 + TAG_BYTES, max: 1 + MAX_BODY_BYTES + TAG_BYTES };
const LENGTH_BYTES = 4;

/** The other side broke a rule. The message never quotes what it sent. */
export class ProtocolError extends Error {}

export function writeHeader(header: Buffer, type: number, bodyLength: number) {
  header.writeUInt32BE(1 + bodyLength);
  header[LENGTH_BYTES] = type;
}

export function plainFrame(type: number, body: Buffer): Buffer {
  const header = Buffer.alloc(HEADER_BYTES);
  writeHeader(header, type, body.length);
  return Buffer.concat([header, body]);
}

/** Cuts a stream into frames, inside one buffer that the socket reads into directly. */
export class FrameReader {
  private readonly buffer = Buffer.allocUnsafeSlow(8 * MAX_FRAME_BYTES);
  private start = 0;
  private end = 0;
  private lengths = PLAIN_LENGTHS;

  /** A body is valid only during the call. */
  constructor(private readonly onFrame: (type: number, body: Buffer) => void) {}

  expectSealed() {
    this.lengths = SEALED_LENGTHS;
  }

  /** Where the next bytes go. */
  space(): Buffer {
    if (this.start === this.end) {
      this.start = this.end = 0;
    } else if (this.buffer.length - this.start < MAX_FRAME_BYTES) {
      this.end = this.buffer.copy(this.buffer, 0, this.start, this.end);
      this.start = 0;
    }
    return this.end === 0 ? this.buffer : this.buffer.subarray(this.end);
  }

  /** Takes `count` new bytes from `space`. After it throws, the stream is worthless. */
  advance(count: number) {
    this.end += count;
    while (this.end - this.start >= LENGTH_BYTES) {
      const at = this.start;
      const length = this.buffer.readUInt32BE(at);
      if (length < this.lengths.min || length > this.lengths.max)
        throw new ProtocolError('bad frame length');
      const next = at + LENGTH_BYTES + length;
      if (next > this.end) return;
      this.start = next;
      this.onFrame(this.buffer[at + LENGTH_BYTES], this.buffer.subarray(at + HEADER_BYTES, next));
    }
  }
}
