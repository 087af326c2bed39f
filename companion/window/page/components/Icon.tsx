import glyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import type { Transport } from '../../../../src/types/engine';

export type IconName = keyof typeof glyphs;

export const TRANSPORT_ICONS: Record<Transport, IconName> = { usb: 'flash', wifi_direct: 'wifi' };

/** Decoration only: whatever holds an icon carries the label. */
const Icon = ({ name }: { name: IconName }) => (
  <span className="icon" aria-hidden data-glyph={String.fromCodePoint(glyphs[name])} />
);

export default Icon;
