import { aiResultSchema, type AiResult } from '@letterdone/core';
import { queryOptions } from '@tanstack/react-query';
import type { Backend } from '../api/backend';
import { readDocumentText, writeDocumentText } from '../device/fileStore';
import { queryClient } from '../api/queryClient';

const GC_TIME_MS = 10 * 60_000;

const getFileKey = (messageId: string) => `ai/${messageId}`;

/** A message shows one result of each tool, and one translation in each language. */
export function getResultKey({ usage, language }: AiResult): string {
  return usage.feature === 'translate' ? `translate/${language}` : usage.feature;
}

/** The results that the device has for a message. The server keeps its own for only a day. */
export function createResultsQuery(messageId: string) {
  return queryOptions({
    queryKey: ['ai', 'results', messageId],
    queryFn: () =>
      readDocumentText(getFileKey(messageId))
        .then((json) => aiResultSchema.array().parse(JSON.parse(json ?? '[]')))
        // A damaged file counts as empty.
        .catch((): AiResult[] => []),
    staleTime: Infinity,
    gcTime: GC_TIME_MS,
  });
}

/** @param results Newest first. */
export async function storeResults(messageId: string, results: AiResult[]): Promise<void> {
  if (results.length === 0) return;
  const query = createResultsQuery(messageId);
  await queryClient.ensureQueryData(query);
  const mergedResults = queryClient.setQueryData(query.queryKey, (storedResults = []) => {
    const oldestFirst = [...storedResults, ...aiResultSchema.array().parse(results).reverse()];
    return [...new Map(oldestFirst.map((result) => [getResultKey(result), result])).values()];
  });
  try {
    await writeDocumentText(getFileKey(messageId), JSON.stringify(mergedResults));
  } catch {
    // A full disk must not turn a charged answer into a failure. The next opening writes it again.
  }
}

export function createEstimatesQuery(backend: Backend, messageId: string) {
  return queryOptions({
    queryKey: ['ai', 'estimates', messageId],
    async queryFn({ signal }) {
      const { estimates, results } = await backend.getMessageAi({
        params: { id: messageId },
        signal,
      });
      await storeResults(messageId, results);
      return estimates;
    },
    gcTime: GC_TIME_MS,
  });
}
