import {Text} from 'react-native';
import AppText from '../../../components/AppText';
import {useTheme} from '../../../hooks/useTheme';
import {highlightTerms} from '../glossary/highlightTerms';
import {useResultGlossary} from '../glossary/useResultGlossary';

// With the capture group, `split` returns the placeholders at the odd indexes.
const PLACEHOLDER = /(\[[^[\]]+\])/;

/** A reply with its glossary terms and the parts that the user fills in, such as `[Your name]`, highlighted. */
export default function ReplyText({text, language}) {
  const {colors} = useTheme();
  const {glossaryTerms} = useResultGlossary();
  const placeholderStyle = {
    color: colors.warning,
    backgroundColor: colors.warningTint,
  };

  return (
    <AppText selectable language={language}>
      {text.split(PLACEHOLDER).map((part, index) =>
        index % 2 === 0 ? (
          highlightTerms(part, glossaryTerms, {variant: 'body', language})
        ) : (
          <Text key={index} style={placeholderStyle}>
            {part}
          </Text>
        ),
      )}
    </AppText>
  );
}
