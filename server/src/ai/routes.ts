import { endpoints } from '@letterdone/core';
import type { Feature, ServerContext } from '../context';
import { deleteLapsedHolds } from '../credits/holds';
import { defineRoute } from '../http/route';
import { loadAiMessage, loadAiMessageWithText } from './access';
import { parseActionItems } from './action-items';
import { prepareChatCall } from './chat-call';
import {
  deleteChatThread,
  exportChatThreads,
  getChatThread,
  listChatThreads,
} from './chat-threads';
import { estimateCredits, getMessageAi } from './estimates';
import {
  createDraftPrompt,
  createExtractPrompt,
  createImprovePrompt,
  createSummarizePrompt,
  createTranslatePrompt,
} from './prompts';
import { deleteExpiredResults } from './stored-results';
import { createToolRunner } from './tool-runner';

export function createAiFeature(context: ServerContext): Feature {
  const { runTool, waitForCalls } = createToolRunner(context);
  return {
    routes: [
      defineRoute(endpoints.summarizeMessage, (input) =>
        runTool(input, 'summarize', async () => {
          const { messageId, language } = input.body;
          const message = await loadAiMessageWithText(context, input.user, messageId);
          return { template: createSummarizePrompt(message, language), messageId };
        }),
      ),
      defineRoute(endpoints.extractActions, async (input) => {
        const answer = await runTool(input, 'extract', async () => {
          const { messageId, timeZone } = input.body;
          const message = await loadAiMessageWithText(context, input.user, messageId);
          const parseAnswer = (text: string) => {
            const items = parseActionItems(text, `${message.subject}\n${message.text}`, timeZone);
            return items && { items, text: items.map((item) => item.title).join('\n') };
          };
          return { template: createExtractPrompt(message, timeZone), messageId, parseAnswer };
        });
        return endpoints.extractActions.response.parse(answer);
      }),
      defineRoute(endpoints.translateMessage, (input) =>
        runTool(input, 'translate', async () => {
          const { messageId, language = input.user.aiLanguage } = input.body;
          const message = await loadAiMessageWithText(context, input.user, messageId);
          return {
            template: createTranslatePrompt(message, language),
            messageId,
            parseAnswer: () => ({ language }),
          };
        }),
      ),
      defineRoute(endpoints.draftReply, (input) =>
        runTool(input, 'draft', async () => {
          const message = await loadAiMessage(context, input.user, input.body.messageId);
          return { template: createDraftPrompt(message, input.body.instruction) };
        }),
      ),
      defineRoute(endpoints.improveWriting, (input) =>
        runTool(input, 'improve', () => ({
          template: createImprovePrompt(input.body.text, input.body.tone),
        })),
      ),
      defineRoute(endpoints.askQuestion, async (input) => {
        const answer = await runTool(input, 'chat', () =>
          prepareChatCall(context, input.user, input.body),
        );
        return endpoints.askQuestion.response.parse(answer);
      }),
      defineRoute(endpoints.getMessageAi, ({ user, params }) =>
        getMessageAi(context, user, params.id),
      ),
      defineRoute(endpoints.estimateCredits, async ({ user, body }) => ({
        credits: await estimateCredits(context, user, body),
      })),
      defineRoute(endpoints.listChatThreads, async ({ user, query }) => ({
        threads: await listChatThreads(context, user.id, query.messageId),
      })),
      defineRoute(endpoints.getChatThread, ({ user, params }) =>
        getChatThread(context, user.id, params.id),
      ),
      defineRoute(endpoints.deleteChatThread, ({ user, params }) =>
        deleteChatThread(context.db, user.id, params.id),
      ),
    ],
    jobs: [
      {
        name: 'delete-expired-ai-results',
        intervalSeconds: 3600,
        run: () => deleteExpiredResults(context),
      },
      {
        name: 'delete-lapsed-holds',
        intervalSeconds: 3600,
        run: () => deleteLapsedHolds(context.db),
      },
    ],
    exportUserData: async (userId) => ({ chatThreads: await exportChatThreads(context, userId) }),
    close: waitForCalls,
  };
}
