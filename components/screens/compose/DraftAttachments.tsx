import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DraftEditor } from '../../../services/compose/draftEditor';
import { removeAttachment, type DraftAttachment } from '../../../utils/drafts';
import { formatFileSize } from '../../../utils/files';
import { UploadProgress } from '../../compose/UploadProgress';
import { getFileIcon } from '../../mail/fileIcons';
import { AppText, Icon, IconButton } from '../../ui';

interface DraftAttachmentsProps {
  editor: DraftEditor;
}

export function DraftAttachments({ editor }: DraftAttachmentsProps) {
  const { t } = useTranslation('compose');
  const attachments = editor.useEditorState((state) => state.draft.attachments);

  function handleRemove(attachment: DraftAttachment) {
    editor.updateDraft(removeAttachment(editor.getDraft(), attachment));
    // Saving also stops the upload of the file and deletes it.
    void editor.saveDraft();
  }

  return (
    <>
      {attachments.map((attachment) => (
        <View
          key={attachment.id}
          className="mb-2 flex-row items-center gap-2 rounded-lg bg-raised/60 pl-3"
        >
          <Icon name={getFileIcon(attachment.contentType)} size={18} />
          <AppText numberOfLines={1} ellipsizeMode="middle" className="flex-1 font-medium text-sm">
            {attachment.name}
          </AppText>
          <AppText className="text-xs text-secondary">{formatFileSize(attachment.size)}</AppText>
          <IconButton
            icon="close"
            label={t('attachment.remove', { name: attachment.name })}
            onPress={() => handleRemove(attachment)}
          />
        </View>
      ))}
      <UploadProgress attachments={attachments} />
    </>
  );
}
