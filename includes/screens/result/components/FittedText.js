import AppText from '../../../components/AppText';
import {useLanguage} from '../../../hooks/useLanguage';
import {useFittingFontScale} from './useFittingFontScale';

/** A short string that follows the system's text size as far as no word or number breaks. */
export default function FittedText({
  variant,
  language,
  insetWidth,
  children,
  ...textProps
}) {
  const interfaceLanguage = useLanguage();
  const fontProps = {variant, language: language ?? interfaceLanguage};
  const fontScale = useFittingFontScale(children, fontProps, insetWidth);

  return (
    <AppText maxFontSizeMultiplier={fontScale} {...fontProps} {...textProps}>
      {children}
    </AppText>
  );
}
