import axios from 'axios';
import {createAnalysisClient} from '../../../includes/api/analysisClient';
import {createFakeAnalysisClient} from '../../fakes/analysisClient';

/** The real HTTP client, unless the panel selects a failure scenario. */
export function createPreviewAnalysisClient(device) {
  const httpClient = createAnalysisClient(window.location.origin);
  const fakeClient = createFakeAnalysisClient(device);

  return {
    async analyze(request, options) {
      const {scenario, inputSampleId} = device.getState();
      if (scenario !== 'success') {
        return fakeClient.analyze(request, options);
      }
      if (inputSampleId) {
        await axios.post('/dev/register-sample', {
          sampleId: inputSampleId,
          pages: request.pages,
        });
      }
      return httpClient.analyze(request, options);
    },
  };
}
