import {useTranslation} from 'react-i18next';
import {deleteAnalysis} from '../analysis/deleteAnalysis';
import {showErrorMessage, showSuccessMessage} from './flashMessages';
import {useServices} from './useServices';
import {useStores} from './useStores';

/** Returns a function that deletes an analysis and reports the outcome. */
export function useDeleteAnalysis() {
  const {t} = useTranslation();
  const {fileSystem, notifications} = useServices();
  const {analysisStore} = useStores();

  return async analysis => {
    const status = await deleteAnalysis(
      {analysisStore, fileSystem, notifications},
      analysis,
    );
    const showMessage =
      status === 'deleted' ? showSuccessMessage : showErrorMessage;
    showMessage(t(`deleteAnalysis.${status}`));
  };
}
