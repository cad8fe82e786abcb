import type { AiAnswer } from '@letterdone/core';
import { useQuery } from '@tanstack/react-query';
import { createEstimatesQuery, createResultsQuery, storeResults } from '../services/ai/aiResults';
import { useAiTool } from './useAi';
import { useMessageBody } from './useMessage';
import { useServices } from './useServices';

/** The estimates, stored results and tools of one message. */
export function useMessageAi(messageId: string) {
  const { backend } = useServices();
  const body = useMessageBody(messageId).data;
  const { data: results = [] } = useQuery(createResultsQuery(messageId));
  // Requested after the body, so that the estimates never delay the mail.
  const { data: estimates } = useQuery({
    ...createEstimatesQuery(backend, messageId),
    enabled: body !== undefined,
  });
  const storeAnswer = (answer: AiAnswer) => storeResults(messageId, [answer]);

  return {
    bodyText: body?.text,
    estimates,
    results,
    summary: useAiTool(storeAnswer),
    extraction: useAiTool(storeAnswer),
    translation: useAiTool(storeAnswer),
  };
}
