import {
  type ColorPalette,
  DARK_COLORS,
  LIGHT_COLORS,
  toCssVariables,
} from '@holgabun/contracts/common/design-tokens';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import { createContext, type PropsWithChildren, type ReactNode, use, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';
import { usePreferences } from '../store/preferences';

interface Theme {
  colorScheme: 'light' | 'dark';
  colors: ColorPalette;
  /** A style that defines the colour variables of the Tailwind classes for a view's descendants. */
  colorVariables: Record<string, string>;
}

const LIGHT_THEME: Theme = {
  colorScheme: 'light',
  colors: LIGHT_COLORS,
  colorVariables: vars(toCssVariables(LIGHT_COLORS)),
};
const DARK_THEME: Theme = {
  colorScheme: 'dark',
  colors: DARK_COLORS,
  colorVariables: vars(toCssVariables(DARK_COLORS)),
};

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const preference = usePreferences((preferences) => preferences.theme);
  const systemColorScheme = useColorScheme();
  const colorScheme = preference === 'system' ? systemColorScheme : preference;
  const theme = colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  // Native dialogs, pickers and the keyboard follow this setting.
  useEffect(() => {
    nativeColorScheme.set(preference);
  }, [preference]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <View className="flex-1" style={theme.colorVariables}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
