/** Characters that steer a terminal, end a line or turn the writing direction. */
const STEERING = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]+/gu;

/** Someone else's words, made safe to print on one line. */
export function plainText(text: string): string {
  return text.replace(STEERING, ' ');
}
