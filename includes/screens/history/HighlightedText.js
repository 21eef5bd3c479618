import {Text} from 'react-native';
import AppText from '../../components/AppText';
import {splitAtMatches} from '../../domain/history/highlights';
import {useTheme} from '../../hooks/useTheme';

/** `text` with the matches of the normalized `queryWords` marked. */
export default function HighlightedText({text, queryWords, ...textProps}) {
  const {colors} = useTheme();
  const matchStyle = {
    color: colors.warning,
    backgroundColor: colors.warningTint,
  };

  return (
    <AppText {...textProps}>
      {splitAtMatches(text, queryWords).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} style={matchStyle}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}
