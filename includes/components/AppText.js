import {Text} from 'react-native';
import {getTextDirection} from '../domain/languages';
import {useLanguage} from '../hooks/useLanguage';
import {useTheme} from '../hooks/useTheme';
import {getTextStyle} from '../styles/typography';

/**
 * All text in the app. `language` selects the font and direction and defaults
 * to the interface's. `color` is a theme token or a color from `useTone`.
 */
export default function AppText({
  variant = 'body',
  color = 'text',
  language,
  style,
  ...textProps
}) {
  const {colors} = useTheme();
  const interfaceLanguage = useLanguage();
  const textLanguage = language ?? interfaceLanguage;
  const direction = getTextDirection(textLanguage);

  return (
    <Text
      accessibilityLanguage={textLanguage}
      maxFontSizeMultiplier={2}
      style={[
        getTextStyle(variant, textLanguage),
        // Android aligns text by `direction`, iOS by `writingDirection`.
        {color: colors[color] ?? color, direction, writingDirection: direction},
        style,
      ]}
      {...textProps}
    />
  );
}
