import {useWindowDimensions} from 'react-native';
import {getMaxFontScale} from '../../../styles/typography';
import {CARD_INSET_WIDTH, estimateLongestWordWidth} from './textWidth';

/**
 * Returns the `maxFontSizeMultiplier` at which every word and number of `text`
 * fits on one line. `insetWidth` is the window width that the line cannot use.
 */
export function useFittingFontScale(
  text,
  fontProps,
  insetWidth = CARD_INSET_WIDTH,
) {
  const {width} = useWindowDimensions();
  const maxFontScale = getMaxFontScale(fontProps.variant);
  const fontScale =
    (width - insetWidth) / estimateLongestWordWidth(text, fontProps);
  // Below 1 the word breaks at every scale, so a limit would gain nothing.
  return fontScale < 1 ? maxFontScale : Math.min(fontScale, maxFontScale);
}
