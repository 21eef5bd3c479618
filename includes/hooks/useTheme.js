import {createContext, useContext} from 'react';
import {LIGHT_THEME} from '../styles/theme';

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns `{color, tint}` for `primary`, `success`, `warning`, `danger` or a category. */
export function useTone(tone) {
  const {colors, categoryColors} = useTheme();
  return (
    categoryColors[tone] ?? {color: colors[tone], tint: colors[`${tone}Tint`]}
  );
}
