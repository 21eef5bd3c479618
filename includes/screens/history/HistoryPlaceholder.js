import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useAnalysisStore} from '../../hooks/useStores';
import ListMessage from './ListMessage';
import {LoadFailureMessage} from './StorageStatus';

/** What History shows when loading and search end without a row. */
export default function HistoryPlaceholder({onClearFilters}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const loadStatus = useAnalysisStore(state => state.loadStatus);
  const hasAnalyses = useAnalysisStore(state => state.analyses.length > 0);

  if (!hasAnalyses && loadStatus === 'failed') {
    return <LoadFailureMessage />;
  }
  if (!hasAnalyses) {
    return (
      <ListMessage
        icon="time-outline"
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
        action={{
          icon: 'camera-outline',
          label: t('common.takePhoto'),
          onPress: () => navigation.popToTop(),
        }}
      />
    );
  }
  return (
    <ListMessage
      icon="help-outline"
      title={t('history.noMatchTitle')}
      message={t('history.noMatchMessage')}
      action={{
        variant: 'secondary',
        label: t('history.filter.clear'),
        onPress: onClearFilters,
      }}
    />
  );
}
