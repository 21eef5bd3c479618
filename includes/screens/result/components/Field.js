import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import {SPACING} from '../../../styles/theme';

/** A labelled row of a card without padding. */
export default function Field({label, style, children}) {
  return (
    <View style={[styles.field, style]}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: 2},
});
