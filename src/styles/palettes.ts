/** Plain colours. The companion's window and the workbench share them. */

/** Each tone is readable on the page, on a card and on its own tint. */
export type Tone = 'accent' | 'success' | 'warning' | 'error' | 'neutral';

const light = {
  page: '#FFFFFF',
  surface: '#F9FAFB',
  card: '#FFFFFF',
  input: '#F7F9FA',
  border: '#E5E7EB',
  /** Edges of inputs and switches, which need 3:1. */
  outline: '#8891A3',
  text: '#0F1419',
  secondary: '#536471',
  scrim: 'rgba(0, 0, 0, 0.5)',
  pressed: 'rgba(15, 20, 25, 0.1)',
  /** Labels on a ground filled with any tone. */
  onTone: '#FFFFFF',
  accent: '#0A72B2',
  accentTint: '#E3F3FD',
  success: '#367D39',
  successTint: '#E9F5E9',
  warning: '#A26000',
  warningTint: '#FFF2DF',
  error: '#D4190C',
  errorTint: '#FEE8E6',
  neutral: '#536471',
  neutralTint: '#EFF2F4',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#000000',
  surface: '#0A0A0A',
  card: '#16181C',
  input: '#16181C',
  border: '#2F3336',
  outline: '#61686E',
  text: '#FFFFFF',
  secondary: '#8B98A5',
  scrim: 'rgba(0, 0, 0, 0.6)',
  pressed: 'rgba(255, 255, 255, 0.12)',
  onTone: '#0F1419',
  accent: '#1DA1F2',
  accentTint: '#172937',
  success: '#4CAF50',
  successTint: '#1D2B23',
  warning: '#FF9800',
  warningTint: '#332819',
  error: '#F54C40',
  errorTint: '#2E1B1D',
  neutral: '#8B98A5',
  neutralTint: '#25282D',
};

export const palettes = { light, dark };

export type Scheme = keyof typeof palettes;
