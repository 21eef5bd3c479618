import {Text} from 'react-native';
import AppText from '../../../components/AppText';
import {useTheme} from '../../../hooks/useTheme';

// With the capture group, `split` returns the placeholders at the odd indexes.
const PLACEHOLDER = /(\[[^[\]]+\])/;

/** A reply with the parts that the user fills in, such as `[Your name]`, highlighted. */
export default function ReplyText({text, language}) {
  const {colors} = useTheme();
  const placeholderStyle = {
    color: colors.warning,
    backgroundColor: colors.warningTint,
  };

  return (
    <AppText selectable language={language}>
      {text.split(PLACEHOLDER).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} style={placeholderStyle}>
            {part}
          </Text>
        ),
      )}
    </AppText>
  );
}
