import {
  isLongText,
  type Endpoints,
  type MessageAi,
  type ParsedRequest,
  type User,
} from '@letterdone/core';
import type { ServerContext } from '../context';
import { loadAiMessage, requireAi } from './access';
import { buildPrompt } from './build-prompt';
import { prepareChatCall } from './chat-call';
import {
  createChatPrompt,
  createDraftPrompt,
  createExtractPrompt,
  createImprovePrompt,
  createSummarizePrompt,
  createTranslatePrompt,
  type PromptTemplate,
} from './prompts';
import { listMessageResults } from './stored-results';

type EstimateRequest = ParsedRequest<Endpoints['estimateCredits']>['body'];

async function estimateTemplate(
  { mime }: ServerContext,
  template: PromptTemplate,
): Promise<number> {
  return (await buildPrompt(mime, template)).estimatedCredits;
}

/** Estimates one tool after another, which leaves the other MIME thread free for opening mail. */
export async function getMessageAi(
  context: ServerContext,
  user: User,
  messageId: string,
): Promise<MessageAi> {
  requireAi(context, user);
  const message = await loadAiMessage(context, user, messageId);
  const hasText = message.text !== '';
  const getEstimate = (template: PromptTemplate) => estimateTemplate(context, template);
  return {
    estimates: {
      summarize: isLongText(message.text)
        ? await getEstimate(createSummarizePrompt(message))
        : null,
      extract: hasText ? await getEstimate(createExtractPrompt(message)) : null,
      translate: hasText
        ? await getEstimate(createTranslatePrompt(message, user.aiLanguage))
        : null,
      draft: await getEstimate(createDraftPrompt(message, '')),
      chat: await getEstimate(
        createChatPrompt([message], [{ role: 'user', text: '', credits: 0 }]),
      ),
    },
    results: await listMessageResults(context, user.id, messageId),
  };
}

export async function estimateCredits(
  context: ServerContext,
  user: User,
  request: EstimateRequest,
): Promise<number> {
  requireAi(context, user);
  switch (request.feature) {
    case 'improve':
      return estimateTemplate(context, createImprovePrompt(request.text, request.tone));
    case 'chat':
      return estimateTemplate(context, (await prepareChatCall(context, user, request)).template);
    case 'draft': {
      const message = await loadAiMessage(context, user, request.messageId);
      return estimateTemplate(context, createDraftPrompt(message, request.instruction));
    }
  }
}
