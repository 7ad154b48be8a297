/** Ink on warm paper. Colour is kept for status and links; what is primary is inverted. */
const light = {
  page: '#FCFCFB',
  card: '#FFFFFF',
  fill: '#EFEEEB',
  bubble: '#EFEDEA',
  border: '#DDDCD8',
  /** The edge of a control that has nothing else to show where it is. */
  outline: '#8C8A84',
  text: '#23221F',
  muted: '#5C5A55',
  subtle: '#6B6964',
  inverse: '#FCFCFB',
  link: '#2867B2',
  success: '#1F7049',
  successTint: '#E4EEE9',
  warning: '#855A10',
  warningTint: '#F6EEDD',
  danger: '#A73A31',
  dangerTint: '#FBE9E6',
  scrim: 'rgba(0, 0, 0, 0.38)',
  shadow: 'rgba(0, 0, 0, 0.08)',
};

export type Palette = typeof light;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  page: '#171715',
  card: '#222220',
  fill: '#2E2D2A',
  bubble: '#302F2C',
  border: '#3B3A36',
  outline: '#7D7B75',
  text: '#F0EFEC',
  muted: '#B5B3AD',
  subtle: '#9C9A94',
  inverse: '#171715',
  link: '#8AB4F8',
  success: '#6FCF9B',
  successTint: '#2B372F',
  warning: '#E3B65C',
  warningTint: '#393427',
  danger: '#F0A39B',
  dangerTint: '#432520',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.32)',
};

export const palettes: Record<Scheme, Palette> = { light, dark };

/** The colours that text and icons may have. */
export type Tone =
  'text' | 'muted' | 'subtle' | 'inverse' | 'link' | 'success' | 'warning' | 'danger';

export type StatusTone = 'muted' | 'success' | 'warning' | 'danger';

export function tintOf(colors: Palette, tone: StatusTone): string {
  return tone === 'muted' ? colors.fill : colors[`${tone}Tint`];
}
