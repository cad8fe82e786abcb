import { AppState } from 'react-native';
import { create } from 'zustand';
import { i18n } from '../../locales';
import { useSessionStore } from '../../store/session';
import {
  isEmptyDraft,
  RECIPIENT_FIELDS,
  type Draft,
  type RecipientField,
} from '../../utils/drafts';
import { parseRecipients, removeDuplicateRecipients } from '../../utils/recipients';
import { showToast } from '../../utils/toast';
import { markDraftDiscarded, storeDraft } from './drafts';
import { draftSyncLoop, openDraftIds } from './draftSync';
import { queueDraft } from './outbox';

const AUTOSAVE_INTERVAL_MS = 5000;
const EMPTY_RECIPIENT_TEXTS = { to: '', cc: '', bcc: '' };

interface EditorState {
  draft: Draft;
  /** The text in each recipient field that is not a chip yet. */
  recipientTexts: Record<RecipientField, string>;
  /** Whether storage has accepted the latest save. */
  isSaved: boolean;
}

export type DraftEditor = ReturnType<typeof createDraftEditor>;

/** The state of one Compose screen. Each field subscribes to its own part, which keeps typing fast. */
export function createDraftEditor(initialDraft: Draft) {
  const useEditorState = create<EditorState>(() => ({
    draft: initialDraft,
    recipientTexts: EMPTY_RECIPIENT_TEXTS,
    isSaved: false,
  }));
  let changeCount = 0;
  let savedChangeCount = 0;
  /** True after Send, Discard or the end of the session. Nothing is saved from then on. */
  let isFinished = false;

  function applyChange(changes: Partial<EditorState>): void {
    changeCount += 1;
    useEditorState.setState(changes);
  }

  /** The draft, including the recipients that are still being typed. */
  function getCompleteDraft(): Draft {
    const { draft, recipientTexts } = useEditorState.getState();
    const completeDraft = { ...draft };
    for (const field of RECIPIENT_FIELDS) {
      completeDraft[field] = removeDuplicateRecipients([
        ...draft[field],
        ...parseRecipients(recipientTexts[field]),
      ]);
    }
    return completeDraft;
  }

  /** Called on focus rather than on blur, because pressing a suggestion also blurs its field. */
  function commitRecipientTexts(focusedField?: RecipientField): void {
    const { recipientTexts } = useEditorState.getState();
    if (!RECIPIENT_FIELDS.some((field) => field !== focusedField && recipientTexts[field])) return;
    applyChange({ draft: getCompleteDraft(), recipientTexts: EMPTY_RECIPIENT_TEXTS });
  }

  async function saveDraft(): Promise<void> {
    if (isFinished || savedChangeCount === changeCount) return;
    savedChangeCount = changeCount;
    useEditorState.setState({ isSaved: await storeDraft(getCompleteDraft()) });
  }

  function discardDraft(): void {
    isFinished = true;
    markDraftDiscarded(getCompleteDraft());
  }

  async function saveOnClose(): Promise<void> {
    if (isFinished || changeCount === 0) return;
    if (isEmptyDraft(getCompleteDraft())) return discardDraft();
    await saveDraft();
    if (useEditorState.getState().isSaved) showToast({ title: i18n.t('compose:draftSaved') });
  }

  /** Saves periodically and on backgrounding. The returned function saves a last time. */
  function startAutosave(): () => void {
    openDraftIds.add(initialDraft.id);
    const timer = setInterval(() => void saveDraft(), AUTOSAVE_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', () => void saveDraft());
    // This runs before the stores are reset. A later save could reach the next user's storage.
    const unsubscribeFromSession = useSessionStore.subscribe(({ session, hasExpired }) => {
      if (hasExpired) void saveDraft();
      if (!session) isFinished = true;
    });
    return () => {
      clearInterval(timer);
      appStateSubscription.remove();
      unsubscribeFromSession();
      openDraftIds.delete(initialDraft.id);
      void saveOnClose().then(draftSyncLoop.requestRun);
    };
  }

  return {
    useEditorState,
    getCompleteDraft,
    commitRecipientTexts,
    saveDraft,
    discardDraft,
    startAutosave,
    getDraft: () => useEditorState.getState().draft,
    updateDraft(changes: Partial<Draft>): void {
      applyChange({ draft: { ...useEditorState.getState().draft, ...changes } });
    },
    setRecipientText(field: RecipientField, text: string): void {
      applyChange({
        recipientTexts: { ...useEditorState.getState().recipientTexts, [field]: text },
      });
    },
    /** Returns the id of the Outbox item, or null for a second press of Send. */
    sendDraft(sendAt: string | null): string | null {
      if (isFinished) return null;
      isFinished = true;
      return queueDraft(getCompleteDraft(), sendAt);
    },
  };
}
