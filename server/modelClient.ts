import { trimEnd } from 'es-toolkit';
import { z } from 'zod';

import type { SummaryTargetType } from '@/models/summaryRequest';

import type { ServerConfig } from './config';
import { HttpError } from './httpError';
import { buildMessages } from './prompt';

const MAX_OUTPUT_TOKENS = 600;

const choiceSchema = z.object({
  message: z.object({ content: z.string().trim().min(1) }),
  finish_reason: z.string().nullish(),
});
const completionSchema = z.object({ choices: z.array(choiceSchema) });

interface ModelClient {
  /** Rejects with status 504 after the timeout, and with 502 on any other failure. */
  generateText: (targetType: SummaryTargetType, texts: string[]) => Promise<string>;
}

function parseCompletion(body: unknown): string {
  const choice = completionSchema.safeParse(body).data?.choices[0];
  if (!choice || choice.finish_reason === 'content_filter') {
    throw new HttpError(502, 'The model returned no summary');
  }
  const { content } = choice.message;
  return choice.finish_reason === 'length' ? `${content}…` : content;
}

/** Calls an OpenAI-compatible chat completions endpoint. */
export function createModelClient(config: ServerConfig): ModelClient {
  return {
    generateText: async (targetType, texts) => {
      const signal = AbortSignal.timeout(config.MODEL_TIMEOUT_MS);
      try {
        const response = await fetch(`${trimEnd(config.MODEL_BASE_URL, '/')}/chat/completions`, {
          method: 'POST',
          headers: {
            Authorization: `Bearer ${config.MODEL_API_KEY}`,
            'Content-Type': 'application/json',
          },
          body: JSON.stringify({
            model: config.MODEL_NAME,
            messages: buildMessages(targetType, texts),
            max_completion_tokens: MAX_OUTPUT_TOKENS,
          }),
          // Users consent to one recipient.
          redirect: 'error',
          signal,
        });
        if (response.ok) return parseCompletion(await response.json());
        throw new HttpError(502, `The model endpoint responded with status ${response.status}`);
      } catch (error) {
        if (error instanceof HttpError) throw error;
        throw signal.aborted
          ? new HttpError(504, `The model exceeded the timeout of ${config.MODEL_TIMEOUT_MS} ms`)
          : new HttpError(502, 'The model endpoint is unreachable or did not return JSON');
      }
    },
  };
}
