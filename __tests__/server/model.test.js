import {createModel} from '../../server/model.js';
import {
  ANALYSIS_REQUEST,
  buildCompletion,
  MODEL_RESULT,
} from './support/fixtures.js';
import {startModelEndpoint} from './support/servers.js';

function generateReply({modelConfig}, options = {}) {
  return createModel({...modelConfig, options}).generateReply(ANALYSIS_REQUEST);
}

async function generateReplyFromBody(body, status = 200) {
  return generateReply(
    await startModelEndpoint(response => response.status(status).send(body)),
  );
}

describe('model request', () => {
  it('has only the portable parameters', async () => {
    const endpoint = await startModelEndpoint();

    await generateReply(endpoint);

    expect(endpoint.calls[0].body).toEqual({
      model: 'test-model',
      messages: [
        {role: 'system', content: expect.any(String)},
        {role: 'user', content: expect.any(Array)},
      ],
      response_format: {
        type: 'json_schema',
        json_schema: {
          name: 'analysis',
          strict: true,
          schema: expect.any(Object),
        },
      },
    });
  });

  it('authenticates with the API key', async () => {
    const endpoint = await startModelEndpoint();

    await generateReply(endpoint);

    expect(endpoint.calls[0].headers.authorization).toBe('Bearer test-key');
  });

  it('includes the configured options', async () => {
    const endpoint = await startModelEndpoint();

    await generateReply(endpoint, {store: false});

    expect(endpoint.calls[0].body.store).toBe(false);
  });

  it('is not retried', async () => {
    const endpoint = await startModelEndpoint(response =>
      response.sendStatus(500),
    );

    await expect(generateReply(endpoint)).rejects.toThrow('HTTP 500');

    expect(endpoint.calls).toHaveLength(1);
  });
});

describe('model result', () => {
  it('has the content and token counts', async () => {
    expect(await generateReplyFromBody(buildCompletion())).toEqual(
      MODEL_RESULT,
    );
  });

  it('has no usage when the endpoint reports none', async () => {
    const result = await generateReplyFromBody({
      ...buildCompletion(),
      usage: null,
    });

    expect(result.usage).toBeUndefined();
  });

  it('joins the text parts of array content', async () => {
    const content = [
      {type: 'thinking', thinking: []},
      {type: 'text', text: '{"a":'},
      {type: 'text', text: '1}'},
    ];

    const result = await generateReplyFromBody(
      buildCompletion({message: {content}}),
    );

    expect(result.content).toBe('{"a":1}');
  });
});

describe('model error', () => {
  it.each([
    ['refused', {message: {content: null, refusal: 'I cannot help.'}}],
    ['refused', {finish_reason: 'content_filter'}],
    ['refused', {finish_reason: 'content_filter: OTHER', message: undefined}],
    ['invalid_model_output', {finish_reason: 'length'}],
    ['invalid_model_output', {finish_reason: 'model_length'}],
    ['invalid_model_output', {message: {content: null}}],
    ['model_unavailable', {finish_reason: 'error'}],
  ])('is %s for the choice %j', async (code, choice) => {
    const result = generateReplyFromBody(buildCompletion(choice));

    await expect(result).rejects.toMatchObject({code});
  });

  it('is refused for a filtered prompt', async () => {
    const result = generateReplyFromBody(
      {error: {code: 'content_filter'}},
      400,
    );

    await expect(result).rejects.toMatchObject({code: 'refused'});
  });

  it.each([400, 401, 429, 500])(
    'is model_unavailable for HTTP %i',
    async status => {
      const result = generateReplyFromBody(
        {error: {message: 'failure'}},
        status,
      );

      await expect(result).rejects.toMatchObject({code: 'model_unavailable'});
    },
  );

  it('is model_unavailable for an HTML body with HTTP 200', async () => {
    const result = generateReplyFromBody('<html></html>');

    await expect(result).rejects.toMatchObject({code: 'model_unavailable'});
  });

  it('is model_unavailable when the connection is reset', async () => {
    const endpoint = await startModelEndpoint(response => response.destroy());

    await expect(generateReply(endpoint)).rejects.toMatchObject({
      code: 'model_unavailable',
    });
  });
});
