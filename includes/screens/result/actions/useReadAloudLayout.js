import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useLanguage} from '../../../hooks/useLanguage';
import {MIN_TOUCH_SIZE, SPACING} from '../../../styles/theme';
import {MAX_FIXED_FONT_SCALE} from '../../../styles/typography';
import {estimateTextWidth} from '../components/textWidth';

const SPEECH_LABEL_KEYS = ['resultActions.readAloud', 'resultActions.stop'];
const OTHER_LABEL_KEYS = ['common.copy', 'common.share', 'resultActions.pdf'];
const BAR_INSET_WIDTH = 28;
const ICON_AND_PADDING_WIDTH = 52;

/**
 * Returns Read aloud's `minWidth`, which also fits Stop so that the bar does not
 * move, and `isCompact` when one row has no room for the icon beside the label.
 */
export function useReadAloudLayout() {
  const {t} = useTranslation();
  const language = useLanguage();
  const {width, fontScale} = useWindowDimensions();

  function estimateWideWidth(key) {
    const labelWidth = estimateTextWidth(t(key), {
      variant: 'bodyStrong',
      language,
    });
    return labelWidth * fontScale + ICON_AND_PADDING_WIDTH;
  }

  function estimateCompactWidth(key) {
    const labelWidth = estimateTextWidth(t(key), {
      variant: 'iconLabel',
      language,
    });
    const labelScale = Math.min(fontScale, MAX_FIXED_FONT_SCALE);
    return Math.max(MIN_TOUCH_SIZE, labelWidth * labelScale + SPACING.sm);
  }

  const availableWidth = OTHER_LABEL_KEYS.reduce(
    (remainingWidth, key) => remainingWidth - estimateCompactWidth(key),
    width - BAR_INSET_WIDTH,
  );
  const wideWidth = Math.max(...SPEECH_LABEL_KEYS.map(estimateWideWidth));
  const compactWidth = Math.max(...SPEECH_LABEL_KEYS.map(estimateCompactWidth));
  const isCompact = wideWidth > availableWidth;
  return {isCompact, minWidth: isCompact ? compactWidth : wideWidth};
}
