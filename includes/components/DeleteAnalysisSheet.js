import {useTranslation} from 'react-i18next';
import {useAnalysisStore} from '../hooks/useStores';
import ConfirmationSheet from './ConfirmationSheet';

/** Open while `analysis` is not null. `onDelete` runs once the user has confirmed. */
export default function DeleteAnalysisSheet({analysis, onDelete, onClose}) {
  const {t} = useTranslation();
  const removeAnalysis = useAnalysisStore(state => state.removeAnalysis);

  function confirmDeletion() {
    onClose();
    onDelete?.();
    removeAnalysis(analysis.id);
  }

  return (
    <ConfirmationSheet
      isOpen={analysis !== null}
      title={t('common.delete')}
      message={analysis?.title}
      confirmLabel={t('common.delete')}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
