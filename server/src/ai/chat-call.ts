import {
  ApiError,
  MAX_CHAT_MESSAGE_COUNT,
  type ChatTurn,
  type Message,
  type User,
} from '@letterdone/core';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../context';
import { loadAiMessage } from './access';
import { appendChatTurns, getChatThread, insertChatThread } from './chat-threads';
import type { ToolCall } from './metered-call';
import { createChatPrompt } from './prompts';

/** Even, so that the history starts with a question. */
const MAX_HISTORY_TURN_COUNT = 10;
const MAX_THREAD_TURN_COUNT = 1000;

interface ChatRequest {
  messageIds: string[];
  threadId?: string | null;
  question: string;
  timeZone?: string;
}

/** A thread can go on after one of its `earlierIds` is deleted. */
async function loadChatMessages(
  context: ServerContext,
  user: User,
  messageIds: string[],
  earlierIds: string[],
): Promise<Message[]> {
  async function loadUnlessDeleted(messageId: string): Promise<Message[]> {
    try {
      return [await loadAiMessage(context, user, messageId)];
    } catch (error) {
      const isDeleted = error instanceof ApiError && error.code === 'not_found';
      if (isDeleted && earlierIds.includes(messageId)) return [];
      throw error;
    }
  }
  return (await Promise.all(messageIds.map(loadUnlessDeleted))).flat();
}

export async function prepareChatCall(
  context: ServerContext,
  user: User,
  request: ChatRequest,
): Promise<ToolCall> {
  const thread = request.threadId ? await getChatThread(context, user.id, request.threadId) : null;
  const { id = randomUUID(), messageRefs: earlierIds = [], turns = [] } = thread ?? {};
  const messageRefs = [...new Set([...earlierIds, ...request.messageIds])];
  if (messageRefs.length > MAX_CHAT_MESSAGE_COUNT || turns.length >= MAX_THREAD_TURN_COUNT) {
    throw new ApiError(
      'limit_reached',
      `A thread has at most ${MAX_CHAT_MESSAGE_COUNT} messages and ${MAX_THREAD_TURN_COUNT} turns`,
    );
  }

  const messages = await loadChatMessages(context, user, messageRefs, earlierIds);
  if (messages.length === 0)
    throw new ApiError('not_found', 'No message of the chat exists any more');
  const question: ChatTurn = { role: 'user', text: request.question, credits: 0 };
  return {
    template: createChatPrompt(
      messages,
      [...turns.slice(-MAX_HISTORY_TURN_COUNT), question],
      request.timeZone,
    ),
    parseAnswer: () => ({ threadId: id }),
    onCharged(transaction, { text, usage, truncated, outputTruncated }) {
      const answer: ChatTurn = {
        role: 'assistant',
        text,
        credits: usage.credits,
        truncated,
        outputTruncated,
      };
      const saveTurns = thread ? appendChatTurns : insertChatThread;
      return saveTurns(context, transaction, {
        id,
        userId: user.id,
        messageRefs,
        turns: [question, answer],
      });
    },
  };
}
