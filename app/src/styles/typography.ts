import {Barlow_400Regular} from '@expo-google-fonts/barlow/400Regular';
import {Barlow_600SemiBold} from '@expo-google-fonts/barlow/600SemiBold';
import {BarlowCondensed_700Bold} from '@expo-google-fonts/barlow-condensed/700Bold';

export const FONT_ASSETS = {Barlow_400Regular, Barlow_600SemiBold, BarlowCondensed_700Bold};

export const FONTS = {
  regular: 'Barlow_400Regular',
  strong: 'Barlow_600SemiBold',
  numeral: 'BarlowCondensed_700Bold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TYPE_SCALE = {
  title: {fontFamily: FONTS.strong, fontSize: 24, lineHeight: 30},
  heading: {fontFamily: FONTS.strong, fontSize: 19, lineHeight: 24},
  subheading: {fontFamily: FONTS.strong, fontSize: 17, lineHeight: 22},
  body: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22},
  bodyStrong: {fontFamily: FONTS.strong, fontSize: 16, lineHeight: 20},
  caption: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 18},
  captionStrong: {fontFamily: FONTS.strong, fontSize: 14, lineHeight: 18},
  small: {fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16},
  smallStrong: {fontFamily: FONTS.strong, fontSize: 12, lineHeight: 16},
  numeral: {fontFamily: FONTS.numeral, fontSize: 22, lineHeight: 26},
  numeralLarge: {fontFamily: FONTS.numeral, fontSize: 38, lineHeight: 46},
  numeralHuge: {fontFamily: FONTS.numeral, fontSize: 60, lineHeight: 72},
};

export type TextVariant = keyof typeof TYPE_SCALE;
