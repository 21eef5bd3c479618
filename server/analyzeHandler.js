import {finished} from 'node:stream';
import {AnalysisError, validateReply, validateRequest} from '@klarvo/contract';

function parseModelOutput(content) {
  try {
    return JSON.parse(content);
  } catch {
    // The SyntaxError is dropped because its message quotes the content.
    throw new AnalysisError('invalid_model_output', 'reply is not valid JSON');
  }
}

/** Handles `POST /analyze` with one model call and no retry. */
export function createAnalyzeHandler({model, modelTimeoutMs}) {
  async function callModel(analysisRequest, response) {
    const controller = new AbortController();
    const {signal} = controller;
    const removeDisconnectListener = finished(response, () =>
      controller.abort(),
    );
    const timer = setTimeout(() => {
      const message = `model did not reply within ${modelTimeoutMs} ms`;
      controller.abort(new AnalysisError('model_timeout', message));
    }, modelTimeoutMs);

    try {
      return await model.generateReply(analysisRequest, {signal});
    } catch (error) {
      throw signal.aborted ? signal.reason : error;
    } finally {
      clearTimeout(timer);
      removeDisconnectListener();
    }
  }

  return async function handleAnalyze(request, response) {
    const {logFields} = response.locals;
    const analysisRequest = validateRequest(request.body);
    logFields.requestedCategory = analysisRequest.category;

    const {content, usage} = await callModel(analysisRequest, response);
    logFields.inputTokenCount = usage?.inputTokenCount;
    logFields.outputTokenCount = usage?.outputTokenCount;

    const reply = validateReply(
      parseModelOutput(content),
      analysisRequest.language,
    );
    logFields.category = reply.details.category;
    response.json(reply);
  };
}
