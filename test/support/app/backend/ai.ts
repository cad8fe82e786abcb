import { ApiError, computeCreditCost, getCreditBalance, isLongText } from '@letterdone/core';
import { randomUUID } from 'node:crypto';

const MAX_OUTPUT_TOKENS = 500;
const STORED_FEATURES = ['summarize', 'extract', 'translate'];

export function createAiPart(server) {
  /** What every tool answers. A test changes it. By default a call is estimated at 3 and costs 2. */
  const model = {
    text: 'The answer.',
    items: [],
    tokensIn: 1000,
    tokensOut: 250,
    truncated: false,
    outputTruncated: false,
  };
  const answersById = new Map();
  const threads = new Map();

  const estimateCredits = () => computeCreditCost(model.tokensIn, MAX_OUTPUT_TOKENS);

  function runTool(feature, { user, body }) {
    if (!answersById.has(body.id)) {
      if (estimateCredits() > getCreditBalance(server.getWallet(user)))
        throw new ApiError('out_of_credit', 'Out of AI credit');
      const usage = server.chargeUsage(user, feature, model);
      answersById.set(body.id, {
        ...model,
        usage,
        language: body.language,
        messageId: body.messageId,
      });
    }
    return { ...answersById.get(body.id), wallet: server.getWallet(user) };
  }

  function getThread(id, user) {
    if (threads.get(id)?.userId !== user.id)
      throw new ApiError('not_found', `Chat thread ${id} does not exist`);
    return threads.get(id);
  }

  function askQuestion({ user, body }) {
    const thread = body.threadId
      ? getThread(body.threadId, user)
      : {
          id: randomUUID(),
          userId: user.id,
          messageRefs: body.messageIds,
          title: body.question,
          turns: [],
        };
    const answer = runTool('chat', { user, body });
    thread.turns.push(
      { role: 'user', text: body.question, credits: 0 },
      { role: 'assistant', text: answer.text, credits: answer.usage.credits },
    );
    threads.set(thread.id, { ...thread, updatedAt: answer.usage.at });
    return { ...answer, threadId: thread.id };
  }

  function getMessageAi({ params }) {
    const credits = estimateCredits();
    const summarize = isLongText(server.getMessage(params.id).text) ? credits : null;
    return {
      estimates: { summarize, extract: credits, translate: credits, draft: credits, chat: credits },
      results: [...answersById.values()]
        .filter(
          ({ messageId, usage }) =>
            messageId === params.id && STORED_FEATURES.includes(usage.feature),
        )
        .reverse(),
    };
  }

  return {
    model,
    backendMethods: {
      async streamAiTool(id, { tool, body }, onDelta) {
        const answer = await server.backend[tool]({ body: { ...body, id } });
        onDelta(answer.text);
        return answer;
      },
    },
    handlers: {
      summarizeMessage: (request) => runTool('summarize', request),
      extractActions: (request) => runTool('extract', request),
      translateMessage: (request) => runTool('translate', request),
      draftReply: (request) => runTool('draft', request),
      improveWriting: (request) => runTool('improve', request),
      askQuestion,
      getMessageAi,
      estimateCredits: () => ({ credits: estimateCredits() }),
      listChatThreads: ({ user, query: { messageId } }) => ({
        threads: [...threads.values()].filter(
          (thread) =>
            thread.userId === user.id && (!messageId || thread.messageRefs.includes(messageId)),
        ),
      }),
      getChatThread: ({ user, params }) => getThread(params.id, user),
      deleteChatThread: ({ user, params }) => threads.delete(getThread(params.id, user).id),
    },
  };
}
