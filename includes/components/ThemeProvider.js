import {useMemo} from 'react';
import {useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {ThemeContext} from '../hooks/useTheme';
import {buildPaperTheme} from '../styles/paperTheme';
import {DARK_THEME, LIGHT_THEME} from '../styles/theme';
import Icon from './Icon';

const PAPER_SETTINGS = {icon: iconProps => <Icon {...iconProps} />};

/** Provides the theme that matches the system's color scheme. */
export default function ThemeProvider({children}) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
