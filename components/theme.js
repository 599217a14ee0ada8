import {createContext, useContext} from 'react';
import {useColorScheme} from 'react-native';

import {useStore} from '../data/store/context';
import {darkColors, lightColors} from '../styles/tokens';

function createTheme(colors, isDark) {
  return {colors, isDark, stylesByFactory: new Map()};
}

const lightTheme = createTheme(lightColors, false);
const darkTheme = createTheme(darkColors, true);
const ThemeContext = createContext(lightTheme);

export function ThemeProvider({children}) {
  const systemScheme = useColorScheme();
  const themeSetting = useStore((state) => state.settings.theme);
  const scheme = themeSetting === 'automatic' ? systemScheme : themeSetting;

  return (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      {children}
    </ThemeContext>
  );
}

/** Returns `{colors, isDark}`. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** `createStyles` is a module-level `colors => StyleSheet.create({})`; it runs once per theme. */
export function useThemedStyles(createStyles) {
  const {colors, stylesByFactory} = useTheme();
  if (!stylesByFactory.has(createStyles)) {
    stylesByFactory.set(createStyles, createStyles(colors));
  }
  return stylesByFactory.get(createStyles);
}
