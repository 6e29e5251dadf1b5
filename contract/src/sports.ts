export const SPORT_ICONS = [
  'soccer',
  'basketball',
  'volleyball',
  'football',
  'baseball',
  'tennis',
  'badminton',
  'tableTennis',
  'hockey',
  'disc',
  'dodgeball',
  'esports',
  'whistle',
] as const;
export type SportIcon = (typeof SPORT_ICONS)[number];

export interface Sport {
  id: string;
  name: string;
  icon: SportIcon;
  statKeys: string[];
}
