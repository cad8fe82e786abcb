import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { finishedUploads, useUploadProgressStore } from '../../store/uploads';
import type { DraftAttachment } from '../../utils/drafts';
import { ProgressBar } from '../ui';

interface UploadProgressProps {
  attachments: DraftAttachment[];
}

/** One bar for all `attachments`, while any of them is being uploaded. */
export function UploadProgress({ attachments }: UploadProgressProps) {
  const { t } = useTranslation('compose');
  const sentByteCounts = useUploadProgressStore();
  const uploads = finishedUploads.useStore((state) => state.records);
  const files = attachments.filter(({ origin }) => origin === 'device');
  if (!files.some(({ id }) => sentByteCounts[id])) return null;

  const totalBytes = files.reduce((total, { size }) => total + size, 0);
  const sentBytes = files.reduce(
    (total, { id, size }) => total + (uploads.has(id) ? size : (sentByteCounts[id] ?? 0)),
    0,
  );
  return (
    <View className="py-2">
      <ProgressBar fraction={sentBytes / totalBytes} label={t('attachment.uploading')} />
    </View>
  );
}
