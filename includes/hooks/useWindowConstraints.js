import {useWindowDimensions} from 'react-native';

const NARROW_WIDTH = 360;
const EXTRA_NARROW_WIDTH = 240;
const SHORT_HEIGHT = 740;

/**
 * Classifies the window by how much text fits, so large text counts like a small
 * phone. At `isExtraNarrow`, decoration beside text would break long words.
 */
export function useWindowConstraints() {
  const {width, height, fontScale} = useWindowDimensions();

  return {
    isNarrow: width / fontScale < NARROW_WIDTH,
    isExtraNarrow: width / fontScale < EXTRA_NARROW_WIDTH,
    isShort: height / fontScale < SHORT_HEIGHT,
  };
}
