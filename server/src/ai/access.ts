import { ApiError, type Message, type User } from '@letterdone/core';
import { getAccountRow } from '../accounts/account-queries';
import type { ServerContext } from '../context';
import { computeFlags, requireAccountFeature } from '../flags/flags';
import { loadMessage } from '../reading/message-content';

export function requireAi(context: ServerContext, user: User): void {
  if (!computeFlags(context, user.region).ai) {
    throw new ApiError(
      'feature_unavailable',
      `No model is configured, or AI is off in region ${user.region}`,
    );
  }
  if (!user.aiEnabled) throw new ApiError('feature_unavailable', 'The user has switched AI off');
}

/** Loads a message whose account kind allows AI. */
export async function loadAiMessage(
  context: ServerContext,
  user: User,
  messageId: string,
): Promise<Message> {
  const message = await loadMessage(context, user.id, messageId);
  const account = await getAccountRow(context.db, user.id, message.accountId);
  requireAccountFeature(context, user, account.kind, 'ai');
  return message;
}

export async function loadAiMessageWithText(
  context: ServerContext,
  user: User,
  messageId: string,
): Promise<Message> {
  const message = await loadAiMessage(context, user, messageId);
  if (message.text === '')
    throw new ApiError('no_text', `Message ${messageId} has no visible text`);
  return message;
}
