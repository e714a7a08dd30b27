import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import {
  replyWithContent,
  replyWithStatus,
  startChatCompletionsServer,
} from '../../../test/support/chatCompletionsServer';
import { createChatCompletionsModel } from './chatCompletionsModel';
import { createConfiguredModel } from './createConfiguredModel';

jest.mock('firebase-functions/logger');

const REQUEST = {
  name: 'colors',
  instructions: 'Name colors.',
  text: 'One color.',
  schema: z.object({ colors: z.array(z.string()) }),
  maxTokens: 50,
};
const OUTPUT = { colors: ['red'] };
const VALID_REPLY = replyWithContent(JSON.stringify(OUTPUT));

let server;
afterEach(() => server?.close());

async function sendRequest(replies, { request = REQUEST, ...settings } = {}) {
  server = await startChatCompletionsServer(replies);
  return createChatCompletionsModel({
    baseUrl: server.baseUrl,
    modelName: 'test-model',
    apiKey: null,
    timeoutMs: 25_000,
    ...settings,
  }).generateJson(request);
}

async function expectModelFailure(reply, message = /./) {
  await expect(reply).rejects.toMatchObject({
    reason: 'modelFailed',
    message: expect.stringMatching(message),
  });
}

describe('the request', () => {
  test('constrains the reply to the JSON schema', async () => {
    await sendRequest([VALID_REPLY]);
    expect(server.requests[0].body).toMatchObject({
      max_tokens: 50,
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'colors', schema: { type: 'object', required: ['colors'] } },
      },
    });
  });

  test('repeats the schema in the system prompt', async () => {
    await sendRequest([VALID_REPLY]);
    expect(server.requests[0].body.messages).toEqual([
      {
        role: 'system',
        content: expect.stringMatching(/^Name colors\.\n.*"required":\["colors"\]/),
      },
      { role: 'user', content: 'One color.' },
    ]);
  });

  test('carries an image as a JPEG data URI', async () => {
    await sendRequest([VALID_REPLY], { request: { ...REQUEST, jpegBase64: 'anBlZw==' } });
    expect(server.requests[0].body.messages[1].content).toEqual([
      { type: 'text', text: 'One color.' },
      { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,anBlZw==' } },
    ]);
  });

  test('has no Authorization header without an API key', async () => {
    await sendRequest([VALID_REPLY]);
    expect(server.requests[0].headers).not.toHaveProperty('authorization');
  });

  test('is not sent on to a redirect location', async () => {
    const redirect = replyWithStatus(307, '', { Location: '/elsewhere' });
    await expectModelFailure(sendRequest([redirect, VALID_REPLY]), /status=307/);
    expect(server.requests).toHaveLength(1);
  });
});

describe('the reply', () => {
  test('is returned as parsed JSON', async () => {
    await expect(sendRequest([VALID_REPLY])).resolves.toEqual(OUTPUT);
  });

  test.each([
    ['is truncated', replyWithContent(JSON.stringify(OUTPUT), 'length')],
    ['has content that is not JSON', replyWithContent('Sure! Red.')],
    ['breaks the schema', replyWithContent('{"colors":"red"}')],
    ['has no content', replyWithContent(null)],
    ['has no choices', replyWithStatus(200, '{"choices":[]}')],
    ['is an HTML page', replyWithStatus(200, '<html></html>')],
    ['is a dropped connection', (response) => response.destroy()],
  ])('fails when it %s', async (_description, reply) => {
    await expectModelFailure(sendRequest([reply]));
  });

  test.each([
    ['never starts', () => {}],
    ['stalls after its headers', (response) => response.writeHead(200).write('{"choices":')],
  ])('times out when it %s', async (_description, reply) => {
    await expectModelFailure(sendRequest([reply], { timeoutMs: 200 }), /TimeoutError/);
  });

  test('is left out of the log of a failure', async () => {
    await expectModelFailure(sendRequest([replyWithContent('private text')]));
    expect(logger.warn).toHaveBeenLastCalledWith('The model request threw SyntaxError.', {
      requestName: 'colors',
    });
  });
});

describe('retries', () => {
  test.each([429, 503])('recover from status %i', async (status) => {
    await expect(sendRequest([replyWithStatus(status), VALID_REPLY])).resolves.toEqual(OUTPUT);
  });

  test('end after three attempts', async () => {
    await expectModelFailure(sendRequest([replyWithStatus(503, 'Loading model')]), /status=503/);
    expect(server.requests).toHaveLength(3);
  });

  test.each([400, 401, 500])('do not follow status %i', async (status) => {
    await expectModelFailure(sendRequest([replyWithStatus(status), VALID_REPLY]));
    expect(server.requests).toHaveLength(1);
  });

  test.each(['3600', 'Fri, 01 Jan 2100 00:00:00 GMT'])(
    'do not start when Retry-After (%s) is past the timeout',
    async (retryAfter) => {
      const overloaded = replyWithStatus(429, '', { 'Retry-After': retryAfter });
      await expectModelFailure(sendRequest([overloaded, VALID_REPLY]), /status=429/);
    },
  );
});

describe('createConfiguredModel', () => {
  test('uses the address, model and key of the environment', async () => {
    server = await startChatCompletionsServer([VALID_REPLY]);
    const environment = { AI_BASE_URL: `${server.baseUrl}/`, AI_MODEL: 'small', AI_API_KEY: 'key' };
    await createConfiguredModel(environment).generateJson(REQUEST);
    expect(server.requests[0]).toMatchObject({
      method: 'POST',
      url: '/v1/chat/completions',
      headers: { authorization: 'Bearer key' },
      body: { model: 'small' },
    });
  });

  test('returns null without AI_BASE_URL', () => {
    expect(createConfiguredModel({})).toBeNull();
  });

  test('names a missing variable', () => {
    expect(() => createConfiguredModel({ AI_BASE_URL: 'https://example.com/v1' })).toThrow(
      'AI_MODEL',
    );
  });
});
