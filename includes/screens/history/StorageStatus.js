import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import {useAnalysisStore} from '../../hooks/useStores';
import {SPACING} from '../../styles/theme';
import ListMessage from './ListMessage';

/** The failed load, in place of an empty list. */
export function LoadFailureMessage() {
  const {t} = useTranslation();
  const loadAnalyses = useAnalysisStore(state => state.loadAnalyses);

  return (
    <ListMessage
      icon="alert-outline"
      title={t('history.loadFailedTitle')}
      message={t('history.loadFailedMessage')}
      action={{
        icon: 'refresh',
        label: t('common.retry'),
        onPress: loadAnalyses,
      }}
    />
  );
}

/** The failed load, above the rows that were saved since. */
export function LoadFailureNotice() {
  const {t} = useTranslation();
  const loadAnalyses = useAnalysisStore(state => state.loadAnalyses);
  const hasFailed = useAnalysisStore(state => state.loadStatus === 'failed');

  if (!hasFailed) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      title={t('history.loadFailedTitle')}
      message={t('history.loadFailedMessage')}>
      <Button
        icon="refresh"
        label={t('common.retry')}
        style={styles.retry}
        onPress={loadAnalyses}
      />
    </Notice>
  );
}

export function UnreadableNotice() {
  const {t} = useTranslation();
  const count = useAnalysisStore(state => state.unreadableIds.length);

  if (count === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t('history.unreadableTitle', {count})}
      message={t('history.unreadableMessage')}
    />
  );
}

const styles = StyleSheet.create({
  retry: {alignSelf: 'flex-start', marginVertical: SPACING.xs},
});
