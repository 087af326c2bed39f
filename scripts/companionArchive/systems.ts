export const SYSTEMS = ['linux', 'windows'] as const;
export type System = (typeof SYSTEMS)[number];
