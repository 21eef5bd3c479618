import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import StatusLabel from '../../components/StatusLabel';
import {getDisclaimer} from '../../domain/disclaimers';
import {useTheme} from '../../hooks/useTheme';
import {SPACING} from '../../styles/theme';

export default function DisclaimerBanner({category}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const disclaimer = getDisclaimer(category, t);

  if (!disclaimer) {
    return null;
  }
  return (
    <View style={[styles.banner, {backgroundColor: colors.primaryTint}]}>
      <StatusLabel
        icon="information-circle-outline"
        color="primary"
        label={disclaimer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
});
