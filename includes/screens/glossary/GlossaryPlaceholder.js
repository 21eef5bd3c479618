import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useAnalysisStore} from '../../hooks/useStores';
import ListMessage from '../history/ListMessage';
import {LoadFailureMessage} from '../history/StorageStatus';

/** What Glossary shows when loading and search end without a row. */
export default function GlossaryPlaceholder({hasTerms, onClearSearch}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasLoadFailed = useAnalysisStore(
    state => state.loadStatus === 'failed',
  );

  if (hasTerms) {
    return (
      <ListMessage
        icon="help-outline"
        title={t('glossary.noMatchTitle')}
        message={t('glossary.noMatchMessage')}
        action={{
          variant: 'secondary',
          label: t('glossary.showAll'),
          onPress: onClearSearch,
        }}
      />
    );
  }
  if (hasLoadFailed) {
    return <LoadFailureMessage />;
  }
  return (
    <ListMessage
      icon="book-outline"
      title={t('glossary.emptyTitle')}
      message={t('glossary.emptyMessage')}
      topPaddingRatio={0.7}
      action={{
        icon: 'camera-outline',
        label: t('common.takePhoto'),
        onPress: () => navigation.popToTop(),
      }}
    />
  );
}
