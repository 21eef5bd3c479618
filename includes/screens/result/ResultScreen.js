import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import Button from '../../components/Button';
import ErrorScreen from '../../components/ErrorScreen';
import ScreenHeader from '../../components/ScreenHeader';
import {useAnalysisStore} from '../../hooks/useStores';
import ResultContent from './ResultContent';

export default function ResultScreen({navigation, route}) {
  const {t} = useTranslation();
  const analysis = useAnalysisStore(state =>
    state.analyses.find(({id}) => id === route.params.analysisId),
  );
  const isLoading = useAnalysisStore(state => state.loadStatus === 'loading');
  const isFocused = useIsFocused();

  if (analysis) {
    return <ResultContent key={analysis.id} analysis={analysis} />;
  }
  // After Delete the screen stays mounted for its exit transition.
  if (!isFocused) {
    return null;
  }
  if (isLoading) {
    return (
      <>
        <ScreenHeader />
        <ActivityIndicator style={styles.indicator} />
      </>
    );
  }
  return (
    <ErrorScreen
      icon="help-outline"
      title={t('result.missingTitle')}
      message={t('result.missingMessage')}>
      <Button
        icon="camera-outline"
        label={t('common.takePhoto')}
        onPress={() => navigation.popToTop()}
      />
    </ErrorScreen>
  );
}

const styles = StyleSheet.create({
  indicator: {flex: 1},
});
