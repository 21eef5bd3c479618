import {StyleSheet} from 'react-native';
import VerifiedValue from '../../../components/VerifiedValue';
import {getLanguageCode} from '../../../domain/languages';
import {useResult} from '../useResult';

/** A VerifiedValue whose excerpt is in the document's language. */
export default function PageValue({style, ...valueProps}) {
  const {reply} = useResult();

  return (
    <VerifiedValue
      excerptLanguage={getLanguageCode(reply.details.documentLanguage)}
      style={[styles.value, style]}
      {...valueProps}
    />
  );
}

const styles = StyleSheet.create({
  // Keeps lines of either text direction on the layout's start edge.
  value: {alignItems: 'flex-start'},
});
