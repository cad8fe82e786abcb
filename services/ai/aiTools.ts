import { ApiError, type AiAnswer } from '@letterdone/core';
import { registerUserStore } from '../../store/userStores';
import { createId } from '../../utils/ids';
import type { AiToolRequest, Backend } from '../api/backend';
import { lockAiTools, recordCharge } from './credits';

/** The ids of calls without an answer, by request. A repeat reuses its id and is charged once. */
const unsettledIds = new Map<string, string>();

registerUserStore({ reset: () => unsettledIds.clear() });

/** Runs one paid call, and applies its outcome to the wallet. */
export async function runAiTool(
  backend: Backend,
  request: AiToolRequest,
  onDelta: (text: string) => void,
): Promise<AiAnswer> {
  const requestKey = JSON.stringify(request);
  const id = unsettledIds.get(requestKey) ?? createId();
  unsettledIds.set(requestKey, id);
  try {
    const answer = await backend.streamAiTool(id, request, onDelta);
    unsettledIds.delete(requestKey);
    recordCharge(answer.wallet);
    return answer;
  } catch (error) {
    if (error instanceof ApiError && error.code === 'request_conflict')
      unsettledIds.delete(requestKey);
    if (isOutOfCredit(error)) lockAiTools();
    throw error;
  }
}

export function isOutOfCredit(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'out_of_credit';
}
