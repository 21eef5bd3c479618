import {StyleSheet} from 'react-native';
import ResultText from '../ResultText';

const SCRIPT_PATTERN_BY_LANGUAGE = {
  ar: /[\u0621-\u06d3]/,
  hi: /[\u0900-\u0963]/,
  zh: /[\u4e00-\u9fff]/,
};

function getFontLanguage(text) {
  return (
    Object.keys(SCRIPT_PATTERN_BY_LANGUAGE).find(language =>
      SCRIPT_PATTERN_BY_LANGUAGE[language].test(text),
    ) ?? 'en'
  );
}

/** A verbatim string from a package or label. Its script selects the font and direction. */
export default function PrintedText({style, children, ...textProps}) {
  return (
    <ResultText
      language={getFontLanguage(children)}
      style={[styles.text, style]}
      {...textProps}>
      {children}
    </ResultText>
  );
}

const styles = StyleSheet.create({
  // Keeps a short value below its label when their directions differ.
  text: {alignSelf: 'flex-start', maxWidth: '100%'},
});
