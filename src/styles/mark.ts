/**
 * Towline's mark, on a 24 by 24 grid: a slack line between a bollard and a ring.
 * Stroke `line` and `ring` with round caps, and fill `bollard`.
 */
export const mark = {
  grid: 24,
  strokeWidth: 2.2,
  bollard: 'M2 17.5a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0Z',
  line: 'M6 17.5C14 17.5 9 6.5 15.5 6.5',
  ring: 'M15.5 6.5a2.9 2.9 0 1 0 5.8 0a2.9 2.9 0 1 0-5.8 0Z',
} as const;
