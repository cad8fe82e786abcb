import type { MailAccount } from '@letterdone/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountFeatures } from '../../../hooks/useAccountFeatures';
import { createDraftEditor } from '../../../services/compose/draftEditor';
import { selectAccount, type InitialDraft } from '../../../services/compose/initialDraft';
import type { Draft } from '../../../utils/drafts';
import { DiscardDialog } from '../../compose/DiscardDialog';
import { FutureTimeOptions } from '../../mail/FutureTimeOptions';
import { Banner, BottomSheet, IconButton, ScreenFrame, ScreenScroll, TextButton } from '../../ui';
import { ComposeTools } from './ComposeTools';
import { DraftFields } from './DraftFields';
import { useComposeActions } from './useComposeActions';

interface ComposeFormProps {
  initialDraft: InitialDraft;
  accounts: MailAccount[];
  onClose: () => void;
}

function getTitleKey({ inReplyTo, forwardOf }: Draft) {
  if (forwardOf) return 'title.forward';
  return inReplyTo ? 'title.reply' : 'title.new';
}

export function ComposeForm({ initialDraft, accounts, onClose }: ComposeFormProps) {
  const { t } = useTranslation('compose');
  const hasFeature = useAccountFeatures();
  const [editor] = useState(() => createDraftEditor(initialDraft.draft));
  const [openDialog, setOpenDialog] = useState<'sendLater' | 'discard' | null>(null);
  const isSaved = editor.useEditorState((state) => state.isSaved);
  const account = editor.useEditorState((state) => selectAccount(accounts, state.draft.accountId));
  const { problem, isAttaching, attachFiles, sendDraft } = useComposeActions(
    editor,
    account,
    onClose,
  );
  const closeDialog = () => setOpenDialog(null);

  useEffect(() => editor.startAutosave(), [editor]);

  function scheduleDraft(sendAt: string) {
    closeDialog();
    sendDraft(sendAt);
  }

  function discardDraft() {
    closeDialog();
    editor.discardDraft();
    onClose();
  }

  return (
    <ScreenFrame
      title={t(getTitleKey(initialDraft.draft))}
      subtitle={isSaved ? t('draftSaved') : undefined}
      onClose={onClose}
      actions={
        <>
          <IconButton icon="attach" label={t('attach')} busy={isAttaching} onPress={attachFiles} />
          {hasFeature(account.id, 'sendLater') && (
            <IconButton
              icon="time-outline"
              label={t('sendLater')}
              disabled={isAttaching}
              onPress={() => setOpenDialog('sendLater')}
            />
          )}
          <IconButton
            variant="primary"
            icon="send"
            label={t('send')}
            disabled={isAttaching}
            onPress={() => sendDraft(null)}
          />
        </>
      }
      belowHeader={problem ? <Banner tone="danger" title={problem} className="mx-4 mb-1" /> : null}
    >
      <ScreenScroll>
        {initialDraft.formattingRemoved && (
          <Banner title={t('formattingRemoved.title')} message={t('formattingRemoved.message')} />
        )}
        {initialDraft.isOriginalMissing && (
          <Banner title={t('originalMissing.title')} message={t('originalMissing.message')} />
        )}
        <DraftFields editor={editor} account={account} accounts={accounts} />
        <ComposeTools editor={editor} />
        <TextButton
          variant="plainDanger"
          icon="trash-outline"
          label={t('discard.open')}
          className="self-center"
          onPress={() => setOpenDialog('discard')}
        />
      </ScreenScroll>
      <BottomSheet
        visible={openDialog === 'sendLater'}
        title={t('sendLater')}
        onClose={closeDialog}
      >
        <FutureTimeOptions confirmLabel={t('schedule')} onSelect={scheduleDraft} />
      </BottomSheet>
      <DiscardDialog
        visible={openDialog === 'discard'}
        onConfirm={discardDraft}
        onCancel={closeDialog}
      />
    </ScreenFrame>
  );
}
