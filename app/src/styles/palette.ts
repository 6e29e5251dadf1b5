const sharedColors = {
  primaryFill: '#0A6EB4',
  dangerFill: '#C62F35',
  winFill: '#1B7F4B',
  neutralFill: '#566472',
  scoreboard: '#0B2A43',
  accent: '#FF8A1F',
  onFill: '#FFFFFF',
  onFillMuted: '#E6F2FB',
  onScoreboardMuted: '#9BAAB8',
  lineOnFill: 'rgba(255, 255, 255, 0.16)',
  backdrop: 'rgba(5, 12, 19, 0.56)',
  transparent: 'transparent',
};

export const lightPalette = {
  ...sharedColors,
  primary: '#0A6EB4',
  primaryTint: '#E6F2FB',
  background: '#F2F4F7',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  line: '#E1E6EC',
  track: '#E1E6EC',
  outline: '#7F8C99',
  text: '#13202C',
  muted: '#566472',
  win: '#1B7F4B',
  winTint: '#ECF8F1',
  danger: '#C62F35',
  dangerTint: '#FDECEC',
  warning: '#964B00',
  warningTint: '#FFEFDE',
  violet: '#6741E0',
  violetTint: '#EFEBFC',
  shadow: 'rgba(19, 32, 44, 0.08)',
  hover: 'rgba(98, 182, 242, 0.1)',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  ...sharedColors,
  primary: '#62B6F2',
  primaryTint: '#14334B',
  background: '#0C151E',
  card: '#172430',
  raised: '#2A3D4F',
  line: '#283949',
  track: '#1F2F3E',
  outline: '#6B7D8E',
  text: '#EAF0F5',
  muted: '#9BAAB8',
  win: '#5FD394',
  winTint: '#14382A',
  danger: '#FF8A8E',
  dangerTint: '#41222A',
  warning: '#FFB368',
  warningTint: '#3D2C18',
  violet: '#B7A3FF',
  violetTint: '#2B2850',
  shadow: 'rgba(0, 0, 0, 0.32)',
  hover: 'rgba(255, 255, 255, 0.07)',
};

/** A text color and the tint behind it, for badges and notices. */
export const TONES = {
  primary: {color: 'primary', tint: 'primaryTint'},
  win: {color: 'win', tint: 'winTint'},
  danger: {color: 'danger', tint: 'dangerTint'},
  warning: {color: 'warning', tint: 'warningTint'},
  violet: {color: 'violet', tint: 'violetTint'},
  neutral: {color: 'muted', tint: 'track'},
} as const satisfies Record<string, {color: ColorName; tint: ColorName}>;

export type Tone = keyof typeof TONES;

// Each has a contrast of at least 4.5 with white.
const IDENTITY_COLORS = [
  '#6741E0',
  '#0F7482',
  '#B5420E',
  '#C2185B',
  '#1B7F4B',
  '#7A2E4F',
  '#8A5A00',
  '#55626E',
  '#B3261E',
  '#8438A8',
  '#4F7413',
  '#3A5BD9',
] as const;

/** Derives a stable color for a crest, an avatar or a sport from its id. */
export function getIdentityColor(id: string): string {
  const hash = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return IDENTITY_COLORS[hash % IDENTITY_COLORS.length] ?? IDENTITY_COLORS[0];
}
