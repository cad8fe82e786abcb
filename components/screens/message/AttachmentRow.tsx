import type { Attachment } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAttachmentTransfer } from '../../../hooks/useAttachmentTransfer';
import { formatFileSize } from '../../../utils/files';
import { getFileIcon } from '../../mail/fileIcons';
import { colours, IconButton, ListRow, ProgressBar, Tile } from '../../ui';

interface AttachmentRowProps {
  messageId: string;
  attachment: Attachment;
}

export function AttachmentRow({ messageId, attachment }: AttachmentRowProps) {
  const { t } = useTranslation('mail', { keyPrefix: 'attachment' });
  const { progress, open, save, cancel } = useAttachmentTransfer(messageId, attachment);
  const { name } = attachment;
  const size = formatFileSize(attachment.size);

  return (
    <ListRow
      title={name}
      subtitle={size}
      aria-label={t('open', { name, size })}
      leading={<Tile icon={getFileIcon(attachment.contentType)} iconColour={colours.secondary} />}
      trailingControl={
        progress === null ? (
          <IconButton icon="download-outline" label={t('download', { name })} onPress={save} />
        ) : (
          <IconButton icon="close" label={t('cancel')} onPress={cancel} />
        )
      }
      onPress={open}
    >
      {progress !== null && (
        <View className="pt-1.5">
          <ProgressBar fraction={progress} label={t('downloading', { name })} />
        </View>
      )}
    </ListRow>
  );
}
