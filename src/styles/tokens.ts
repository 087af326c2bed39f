/** Plain figures, in dp. The companion's window and the workbench share them. */

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { input: 8, group: 12, card: 16, sheet: 20, pill: 999 } as const;

export const size = {
  /** The least width and height of anything that can be tapped. */
  target: 48,
  avatar: 42,
  header: 52,
  tabBar: 60,
  meter: 8,
  dialog: 420,
  /** Content stops growing here on tablets and in landscape. */
  column: 640,
} as const;

export const textStyles = {
  figure: { fontSize: 34, lineHeight: 40, fontWeight: '800', letterSpacing: -0.6 },
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '800', letterSpacing: -0.2 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: 0 },
  lead: { fontSize: 16, lineHeight: 24, fontWeight: '400', letterSpacing: 0 },
  body: { fontSize: 15, lineHeight: 20, fontWeight: '400', letterSpacing: 0 },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '700', letterSpacing: 0 },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '600', letterSpacing: 0 },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '500', letterSpacing: 0 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500', letterSpacing: 0 },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 0 },
} as const;

export type TextVariant = keyof typeof textStyles;
