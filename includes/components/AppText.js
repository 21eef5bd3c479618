import {createContext, useContext} from 'react';
import {Platform, Text} from 'react-native';
import {getTextDirection} from '../domain/languages';
import {useLanguage} from '../hooks/useLanguage';
import {useTheme} from '../hooks/useTheme';
import {getMaxFontScale, getTextStyle} from '../styles/typography';
import {insertBidiControls} from './insertBidiControls';

const IsNestedContext = createContext(false);

/**
 * `direction` selects the start edge, and `writingDirection` the base direction
 * on iOS. iOS mirrors only an explicit alignment, so `left` means start there.
 */
function getParagraphStyle(direction) {
  return {
    direction,
    writingDirection: direction,
    ...Platform.select({ios: {textAlign: 'left'}}),
  };
}

/**
 * All text in the app. `language` selects the font and direction and defaults
 * to the interface's. `color` is a theme token or a color from `useTone`.
 * The outermost AppText orders the whole paragraph, so a nested element must
 * receive its text as `children`.
 */
export default function AppText({
  variant = 'body',
  color = 'text',
  language,
  selectable,
  style,
  children,
  ...textProps
}) {
  const {colors} = useTheme();
  const isNested = useContext(IsNestedContext);
  const interfaceLanguage = useLanguage();
  const textLanguage = language ?? interfaceLanguage;
  const direction = getTextDirection(textLanguage);
  const content = isNested ? children : insertBidiControls(children, direction);

  return (
    <IsNestedContext value={true}>
      <Text
        accessibilityLanguage={textLanguage}
        maxFontSizeMultiplier={getMaxFontScale(variant)}
        // The system's Copy would include the inserted control characters.
        selectable={selectable && content === children}
        style={[
          getTextStyle(variant, textLanguage),
          {color: colors[color] ?? color},
          !isNested && getParagraphStyle(direction),
          style,
        ]}
        {...textProps}>
        {content}
      </Text>
    </IsNestedContext>
  );
}
