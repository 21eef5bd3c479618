import {StyleSheet} from 'react-native';
import {useResult} from '../useResult';
import {getPrintedLanguage} from './printedLanguage';
import ResultText from './ResultText';

/** A verbatim string from a package or label. Its script selects the font and direction. */
export default function PrintedText({style, children, ...textProps}) {
  const {details} = useResult().reply;

  return (
    <ResultText
      language={getPrintedLanguage(children, details)}
      style={[styles.text, style]}
      {...textProps}>
      {children}
    </ResultText>
  );
}

const styles = StyleSheet.create({
  // Keeps a short value below its label when their directions differ.
  text: {alignSelf: 'flex-start'},
});
