import { AppError } from '@fuelmark/domain/errors';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { fetchWithRetries } from './fetchWithRetries';
import type { LanguageModel, ModelRequest } from './languageModel';

interface ChatCompletionsSettings {
  /** The address before `/chat/completions`. It usually ends in `/v1`. */
  baseUrl: string;
  modelName: string;
  apiKey: string | null;
  timeoutMs: number;
}

const choiceSchema = z.object({
  finish_reason: z.string(),
  message: z.object({ content: z.string() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema]) });

function buildRequestBody(modelName: string, request: ModelRequest<unknown>): object {
  const { name, instructions, text, jpegBase64, maxTokens } = request;
  const schema = z.toJSONSchema(request.schema);
  // Some servers constrain decoding to response_format without showing it to the model.
  const systemPrompt = `${instructions}\nReply only with JSON of this schema: ${JSON.stringify(schema)}`;
  const userContent = jpegBase64
    ? [
        { type: 'text', text },
        { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${jpegBase64}` } },
      ]
    : text;
  return {
    model: modelName,
    max_tokens: maxTokens,
    messages: [
      { role: 'system', content: systemPrompt },
      { role: 'user', content: userContent },
    ],
    response_format: { type: 'json_schema', json_schema: { name, schema } },
  };
}

async function requestCompletion<Output>(
  { baseUrl, modelName, apiKey, timeoutMs }: ChatCompletionsSettings,
  request: ModelRequest<Output>,
): Promise<Output> {
  const headers = new Headers({ 'Content-Type': 'application/json' });
  if (apiKey) headers.set('Authorization', `Bearer ${apiKey}`);
  const response = await fetchWithRetries(
    `${baseUrl.replace(/\/$/, '')}/chat/completions`,
    {
      method: 'POST',
      headers,
      body: JSON.stringify(buildRequestBody(modelName, request)),
      // User data goes only to the configured address.
      redirect: 'manual',
    },
    timeoutMs,
  );
  const body = await response.text();
  if (!response.ok) {
    throw new AppError('modelFailed', `The model server returned status=${response.status}.`);
  }
  const [choice] = completionSchema.parse(JSON.parse(body)).choices;
  if (choice.finish_reason !== 'stop') {
    throw new AppError('modelFailed', `The reply has finish_reason=${choice.finish_reason}.`);
  }
  return request.schema.parse(JSON.parse(choice.message.content));
}

/** Keeps only the name of another error, because a parser's message quotes the reply. */
function toModelError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  return new AppError('modelFailed', `The model request threw ${(error as Error).name}.`);
}

export function createChatCompletionsModel(settings: ChatCompletionsSettings): LanguageModel {
  return {
    async generateJson(request) {
      try {
        return await requestCompletion(settings, request);
      } catch (error) {
        const modelError = toModelError(error);
        logger.warn(modelError.message, { requestName: request.name });
        throw modelError;
      }
    },
  };
}
