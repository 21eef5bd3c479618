import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import GradientBackground from '../../components/GradientBackground';
import {SPACING} from '../../styles/theme';
import ImageSpinner from './ImageSpinner';
import StepList from './StepList';

export default function AnalysisProgress({step, previewUri, onCancel}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        {paddingTop: insets.top, paddingBottom: insets.bottom},
      ]}>
      <GradientBackground />
      <ScrollView contentContainerStyle={styles.content}>
        <ImageSpinner imageUri={previewUri} />
        <AppText
          role="heading"
          variant="title"
          color="onGradient"
          style={styles.title}>
          {t('analyzing.title')}
        </AppText>
        <StepList currentStep={step} />
      </ScrollView>
      <Button
        variant="onGradient"
        label={t('common.cancel')}
        onPress={onCancel}
        style={styles.cancelButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
  },
  title: {textAlign: 'center'},
  cancelButton: {marginHorizontal: SPACING.xl, marginBottom: SPACING.lg},
});
