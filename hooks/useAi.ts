import type { AiAnswer, Endpoints, RequestInput, User } from '@letterdone/core';
import { keepPreviousData, skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { isOutOfCredit, runAiTool } from '../services/ai/aiTools';
import type { AiToolRequest } from '../services/api/backend';
import { showErrorToast } from '../services/api/errorText';
import { updateSessionUser } from '../services/account/session';
import { useSessionStore } from '../store/session';
import { useAccountFeatures } from './useAccountFeatures';
import { useOutOfCreditToast } from './useCredits';
import { useFlags } from './useFlags';
import { useServices } from './useServices';

type AiSettings = Pick<User, 'aiEnabled' | 'aiLanguage'>;

/** The user's AI settings. A change shows at once, and is reverted if the server does not store it. */
export function useAiSettings() {
  const { backend } = useServices();
  const user = useSessionStore((state) => state.session?.user);
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (body: Partial<AiSettings>) => backend.updateUser({ body }),
    onSuccess: (updatedUser) => updateSessionUser(updatedUser),
    onError: showErrorToast,
    scope: { id: 'aiSettings' },
  });
  return {
    aiEnabled: user?.aiEnabled ?? false,
    aiLanguage: user?.aiLanguage ?? 'en',
    ...(isPending && variables),
    changeSettings: mutate,
  };
}

/** Whether the user has AI switched on, and the flags allow it on each of `accountIds`. */
export function useIsAiAvailable(accountIds: string[]): boolean {
  const isEnabled = useSessionStore((state) => state.session?.user.aiEnabled);
  const flags = useFlags().data;
  const hasFeature = useAccountFeatures();
  return Boolean(isEnabled && flags?.ai) && accountIds.every((id) => hasFeature(id, 'ai'));
}

/** Runs paid calls one at a time, with their streamed text. A failure shows a toast. */
export function useAiTool(
  storeAnswer?: (answer: AiAnswer, request: AiToolRequest) => Promise<void> | void,
) {
  const { backend } = useServices();
  const showOutOfCreditToast = useOutOfCreditToast();
  const [streamedText, setStreamedText] = useState('');
  const { mutate, isPending } = useMutation({
    mutationFn(request: AiToolRequest) {
      setStreamedText('');
      return runAiTool(backend, request, (delta) => setStreamedText((text) => text + delta));
    },
    // Unlike the callbacks of `mutate`, these also run after the screen has closed.
    onSuccess: storeAnswer,
    onError: (error) => (isOutOfCredit(error) ? showOutOfCreditToast() : showErrorToast(error)),
  });
  return { runTool: mutate, isRunning: isPending, streamedText };
}

/** The server's estimate in credits for `body`, fetched again when `version` changes. */
export function useCreditEstimate(
  body: RequestInput<Endpoints['estimateCredits']>['body'] | null,
  version = 0,
): number | undefined {
  const { backend } = useServices();
  const { data } = useQuery({
    queryKey: ['ai', 'estimate', body, version],
    queryFn: body ? ({ signal }) => backend.estimateCredits({ body, signal }) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return body ? data?.credits : undefined;
}
