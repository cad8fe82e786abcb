import { computeCreditCost, MAX_AI_INPUT_TOKENS } from '@letterdone/core';
import type { MimeProcessor } from '../mime/mime-processor';
import type { ModelRequest } from './language-model';
import type { PromptTemplate } from './prompts';

/** What a chat template adds around each message. */
const TOKENS_PER_MESSAGE = 5;

export interface Prompt extends ModelRequest {
  /** By our own tokenizer, which can differ from the model's. */
  tokensIn: number;
  isTruncated: boolean;
  estimatedCredits: number;
}

/** Counts no further than `maxTokens`. */
export async function countTokens(
  mime: MimeProcessor,
  text: string,
  maxTokens: number,
): Promise<number> {
  const { tokenCounts } = await mime.fitTokenBudget([text], maxTokens);
  return tokenCounts[0] ?? 0;
}

/** Cuts the template's texts so that the whole prompt fits MAX_AI_INPUT_TOKENS. */
export async function buildPrompt(mime: MimeProcessor, template: PromptTemplate): Promise<Prompt> {
  const emptyMessages = template.renderMessages(template.texts.map(() => ''));
  const fixedText = emptyMessages.map((message) => message.content).join('\n');
  const fixedTokenCount =
    (await countTokens(mime, fixedText, MAX_AI_INPUT_TOKENS)) +
    emptyMessages.length * TOKENS_PER_MESSAGE;

  const fitted = await mime.fitTokenBudget(template.texts, MAX_AI_INPUT_TOKENS - fixedTokenCount);
  const textTokenCount = fitted.tokenCounts.reduce((total, count) => total + count, 0);
  const tokensIn = fixedTokenCount + textTokenCount;
  const maxOutputTokens = template.getMaxOutputTokens(textTokenCount);
  return {
    messages: template.renderMessages(fitted.texts),
    maxOutputTokens,
    tokensIn,
    isTruncated: fitted.isTruncated,
    estimatedCredits: computeCreditCost(tokensIn, maxOutputTokens),
  };
}
