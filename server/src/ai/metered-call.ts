import {
  ApiError,
  removeUnstorableCharacters,
  type AiFeature,
  type AiResult,
} from '@letterdone/core';
import { setTimeout } from 'node:timers/promises';
import type { ServerContext } from '../context';
import {
  chargeHold,
  HOLD_RENEWAL_INTERVAL_MS,
  placeHold,
  releaseHold,
  renewHold,
} from '../credits/holds';
import type { DatabaseTransaction } from '../db/database';
import type { CreditHoldRow } from '../db/tables/credits';
import { buildPrompt, countTokens, type Prompt } from './build-prompt';
import type { ModelAnswer } from './language-model';
import type { PromptTemplate } from './prompts';
import { findRequestResult, storeResult } from './stored-results';

const RUNNING_REQUEST_POLL_INTERVAL_MS = 250;

/** What differs between the tools. */
export interface ToolCall {
  template: PromptTemplate;
  /** The message whose screen shows the result again. */
  messageId?: string;
  /** The tool's own fields of the result. Null where the answer is unusable. */
  parseAnswer?: (text: string) => Partial<AiResult> | null;
  /** Runs in the transaction of the charge. */
  onCharged?: (transaction: DatabaseTransaction, result: AiResult) => Promise<void>;
}

export interface MeteredRequest {
  userId: string;
  requestId: string;
  feature: AiFeature;
  /** Not called for a repeat of a finished request, which therefore needs no mail server. */
  prepareCall: () => ToolCall | Promise<ToolCall>;
  onText: (text: string) => void;
}

async function callModel(
  { model, mime, logger }: ServerContext,
  prompt: Prompt,
  onText: (text: string) => void,
): Promise<Required<ModelAnswer>> {
  const answer = await model
    ?.generateAnswer(prompt, onText)
    .catch((error: Error & { status?: number }) => {
      // The endpoint's error text can quote the prompt.
      logger.warn({ errorType: error.constructor.name, status: error.status }, 'model call failed');
    });
  const text = removeUnstorableCharacters(answer?.text ?? '').trim();
  if (!answer || text === '')
    throw new ApiError('model_failed', 'The model gave no complete answer');
  return {
    text,
    reachedOutputCap: answer.reachedOutputCap,
    tokensIn: answer.tokensIn ?? prompt.tokensIn,
    tokensOut: answer.tokensOut ?? (await countTokens(mime, text, prompt.maxOutputTokens)),
  };
}

async function callAndCharge(
  context: ServerContext,
  request: MeteredRequest,
  call: ToolCall,
  prompt: Prompt,
  hold: CreditHoldRow,
): Promise<AiResult> {
  const { text, reachedOutputCap, ...tokenCounts } = await callModel(
    context,
    prompt,
    request.onText,
  );
  const toolFields = call.parseAnswer ? call.parseAnswer(text) : {};
  if (!toolFields) throw new ApiError('model_failed', "The model's answer is not usable");

  return context.db.transaction().execute(async (transaction) => {
    const usage = await chargeHold(
      transaction,
      hold,
      { feature: request.feature, ...tokenCounts },
      context.clock.now(),
    );
    const result = {
      text,
      truncated: prompt.isTruncated,
      outputTruncated: reachedOutputCap,
      ...toolFields,
      usage,
    };
    await storeResult(context, transaction, result, call.messageId);
    await call.onCharged?.(transaction, result);
    return result;
  });
}

/** Renews `hold` while `operation` runs, and releases it where that fails. */
async function withHold(
  { db, logger }: ServerContext,
  hold: CreditHoldRow,
  operation: () => Promise<AiResult>,
): Promise<AiResult> {
  const logFailure = (error: unknown) => logger.warn({ err: error }, 'hold update failed');
  const timer = setInterval(
    () => void renewHold(db, hold).catch(logFailure),
    HOLD_RENEWAL_INTERVAL_MS,
  );
  try {
    return await operation();
  } catch (error) {
    await releaseHold(db, hold).catch(logFailure);
    throw error;
  } finally {
    clearInterval(timer);
  }
}

/**
 * Holds the estimate, calls the model and charges the actual cost, also where the caller has hung
 * up. A repeat of a running request waits for its result, and takes over where that one fails.
 */
export async function runMeteredCall(
  context: ServerContext,
  request: MeteredRequest,
): Promise<AiResult> {
  const { userId, requestId, feature } = request;
  let result = await findRequestResult(context, userId, requestId, feature);
  if (result) return result;

  const call = await request.prepareCall();
  const prompt = await buildPrompt(context.mime, call.template);
  const holdRequest = { userId, requestId, credits: prompt.estimatedCredits };
  while (!result) {
    const hold = await placeHold(context.db, holdRequest, context.clock.now());
    if (hold)
      return withHold(context, hold, () => callAndCharge(context, request, call, prompt, hold));
    await setTimeout(RUNNING_REQUEST_POLL_INTERVAL_MS);
    result = await findRequestResult(context, userId, requestId, feature);
  }
  return result;
}
