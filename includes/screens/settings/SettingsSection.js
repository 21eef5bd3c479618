import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import RowGroup from '../../components/RowGroup';
import {SPACING} from '../../styles/theme';

export default function SettingsSection({title, children}) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="captionStrong" color="muted">
        {title}
      </AppText>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: SPACING.sm},
});
