import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useAnalysisRun} from '../../hooks/useAnalysisRun';
import {useConsent} from '../../hooks/useConsent';
import AnalysisFailure from './AnalysisFailure';
import AnalysisProgress from './AnalysisProgress';
import ConsentSheet from './ConsentSheet';

// The source file is deleted as soon as the input is in memory.
function getPreviewUri(source, input) {
  return input ? `data:image/jpeg;base64,${input.pages[0].image}` : source.uri;
}

export default function AnalyzingScreen({navigation, route}) {
  const {source, category} = route.params;
  const {isConsentPending, waitForConsent, grantConsent} = useConsent();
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

  function openResult(analysis) {
    AccessibilityInfo.announceForAccessibility(analysis.title);
    navigation.replace('Result', {analysisId: analysis.id});
  }

  function closeScreen() {
    navigation.goBack();
  }

  if (errorCode) {
    return (
      <AnalysisFailure
        errorCode={errorCode}
        canRetry={input !== null}
        onRetry={retryRun}
        onClose={closeScreen}
      />
    );
  }
  return (
    <>
      <AnalysisProgress
        step={step}
        previewUri={getPreviewUri(source, input)}
        onCancel={closeScreen}
      />
      <ConsentSheet
        isOpen={isConsentPending}
        onAccept={grantConsent}
        onDecline={closeScreen}
      />
    </>
  );
}
