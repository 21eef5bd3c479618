import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {analyzeInput} from '../analysis/analyzeInput';
import {prepareInput} from '../analysis/prepareInput';
import {useLanguage} from './useLanguage';
import {useServices} from './useServices';
import {useStores} from './useStores';

/** Analyzes `source` on mount. The prepared input stays in memory for a retry. */
export function useAnalysisRun({source, category, waitForConsent, onComplete}) {
  const services = useServices();
  const stores = useStores();
  const language = useLanguage();
  const controllerRef = useRef(null);
  const [input, setInput] = useState(null);
  const [step, setStep] = useState('reading');
  const [errorCode, setErrorCode] = useState(null);

  function cancelRun() {
    controllerRef.current?.abort();
  }

  async function startRun() {
    cancelRun();
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    setErrorCode(null);
    try {
      const preparedInput =
        input ?? (await prepareInput(source, {services, language, signal}));
      setInput(preparedInput);
      const analysis = await analyzeInput(preparedInput, {
        category,
        language,
        services,
        stores,
        signal,
        waitForConsent,
        onStep: setStep,
      });
      onComplete(analysis);
    } catch (error) {
      if (!signal.aborted) {
        setErrorCode(error.code ?? 'unexpected_error');
      }
    }
  }

  const startFirstRun = useEffectEvent(startRun);
  useEffect(() => {
    startFirstRun();
    return cancelRun;
  }, []);

  return {input, step, errorCode, retryRun: startRun, cancelRun};
}
