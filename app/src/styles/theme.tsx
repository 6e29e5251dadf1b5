import {createContext, use, type PropsWithChildren} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {darkPalette, lightPalette, type Palette} from './palette';

const IsDarkContext = createContext(false);

export function ThemeProvider({children}: PropsWithChildren) {
  return <IsDarkContext value={useColorScheme() === 'dark'}>{children}</IsDarkContext>;
}

export function useIsDark(): boolean {
  return use(IsDarkContext);
}

export function usePalette(): Palette {
  return useIsDark() ? darkPalette : lightPalette;
}

/** Builds a style sheet for each palette, and returns a hook that picks the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
) {
  const lightStyles = StyleSheet.create(buildStyles(lightPalette));
  const darkStyles = StyleSheet.create(buildStyles(darkPalette));
  return function useStyles(): Styles {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
