import {AnalysisError} from '@klarvo/contract';
import OpenAI from 'openai';
import {buildMessages} from './prompt/messages.js';
import {RESPONSE_FORMAT} from './prompt/responseFormat.js';

const CONTENT_FILTER_CODES = ['content_filter', 'content_policy_violation'];
const TRUNCATION_FINISH_REASONS = ['length', 'model_length'];

// The endpoint's own message is dropped, because it can quote the key or the page.
function convertSdkError(error) {
  if (CONTENT_FILTER_CODES.includes(error.code)) {
    return new AnalysisError('refused', 'model endpoint filtered the request');
  }
  return new AnalysisError(
    'model_unavailable',
    error.status
      ? `model endpoint returned HTTP ${error.status}`
      : 'model endpoint returned no complete response',
  );
}

// Mistral can return an array of parts in place of a string.
function joinTextParts(parts) {
  return parts
    .filter(part => part.type === 'text')
    .map(part => part.text)
    .join('');
}

function readContent(completion) {
  const choice = completion?.choices?.[0];
  if (!choice || choice.finish_reason === 'error') {
    throw new AnalysisError(
      'model_unavailable',
      'model endpoint returned no completion',
    );
  }

  const {message, finish_reason: finishReason} = choice;
  // Gemini appends the cause to `content_filter` and omits `message`.
  if (message?.refusal || finishReason?.startsWith('content_filter')) {
    throw new AnalysisError('refused', 'model refused the request');
  }
  if (TRUNCATION_FINISH_REASONS.includes(finishReason)) {
    throw new AnalysisError(
      'invalid_model_output',
      `reply is truncated, finish_reason is "${finishReason}"`,
    );
  }

  const content = message?.content;
  if (!content) {
    throw new AnalysisError('invalid_model_output', 'reply is empty');
  }
  return Array.isArray(content) ? joinTextParts(content) : content;
}

function readUsage({usage}) {
  if (!usage) {
    return undefined;
  }
  return {
    inputTokenCount: usage.prompt_tokens,
    outputTokenCount: usage.completion_tokens,
  };
}

/** Creates the client for an OpenAI-compatible vision endpoint. */
export function createModel({baseUrl, apiKey, name, options}) {
  const client = new OpenAI({
    baseURL: baseUrl,
    apiKey,
    // The app owns the retry policy.
    maxRetries: 0,
    // These default to OPENAI_* variables, and the debug level logs page content.
    logLevel: 'off',
    organization: null,
    project: null,
  });

  /**
   * Resolves `{content, usage}`, where `content` is unvalidated JSON text, or
   * rejects with an AnalysisError. The caller sets the timeout through `signal`.
   */
  async function generateReply(analysisRequest, {signal} = {}) {
    const body = {
      ...options,
      model: name,
      messages: buildMessages(analysisRequest),
      response_format: RESPONSE_FORMAT,
    };
    const completion = await client.chat.completions
      .create(body, {signal})
      .catch(error => {
        throw convertSdkError(error);
      });
    return {content: readContent(completion), usage: readUsage(completion)};
  }

  return {generateReply};
}
