import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {showErrorMessage} from '../../hooks/flashMessages';
import {useAnalysisRun} from '../../hooks/useAnalysisRun';
import {useConsent} from '../../hooks/useConsent';
import {useOwnRoute} from '../../hooks/useOwnRoute';
import {useSettingsStore} from '../../hooks/useStores';
import AnalysisFailure from './AnalysisFailure';
import AnalysisProgress from './AnalysisProgress';
import ConsentSheet from './ConsentSheet';

const PHOTO_SOURCE_TYPES = ['camera', 'gallery'];

// The source file is deleted as soon as the input is in memory.
function getPreviewUri(source, input) {
  if (!input) {
    return PHOTO_SOURCE_TYPES.includes(source.sourceType) ? source.uri : null;
  }
  const [{image}] = input.pages;
  return image && `data:image/jpeg;base64,${image}`;
}

export default function AnalyzingScreen({navigation, route}) {
  const {source, category} = route.params;
  const {t} = useTranslation();
  const {closeRoute, replaceRoute} = useOwnRoute();
  const {isConsentPending, waitForConsent, grantConsent} = useConsent();
  const hasConsented = useSettingsStore(state => state.hasConsented);
  const {input, step, errorCode, retryRun, cancelRun} = useAnalysisRun({
    source,
    category,
    waitForConsent,
    onComplete: openResult,
  });

  // The screen stays mounted during its exit transition, when a reply can still arrive.
  useEffect(
    () => navigation.addListener('beforeRemove', cancelRun),
    [navigation, cancelRun],
  );

  // The user can agree on the Analyzing screen of a file that was shared meanwhile.
  useEffect(() => {
    if (isConsentPending && hasConsented) {
      grantConsent();
    }
  }, [isConsentPending, hasConsented, grantConsent]);

  function openResult(analysis) {
    AccessibilityInfo.announceForAccessibility(analysis.title);
    if (analysis.sourceType === 'pdf' && !analysis.pdfPath) {
      showErrorMessage(t('pdfCard.notSaved'));
    }
    replaceRoute('Result', {analysisId: analysis.id});
  }

  if (errorCode) {
    // A scan's PDF outlives a failed preparation; any other source file does not.
    const isScan = source.sourceType === 'scan';
    return (
      <AnalysisFailure
        errorCode={errorCode}
        isScan={isScan}
        canRetry={input !== null || isScan}
        onRetry={retryRun}
        onClose={closeRoute}
      />
    );
  }
  return (
    <>
      <AnalysisProgress
        step={step}
        previewUri={getPreviewUri(source, input)}
        onCancel={closeRoute}
      />
      <ConsentSheet
        isOpen={isConsentPending}
        onAccept={grantConsent}
        onDecline={closeRoute}
      />
    </>
  );
}
