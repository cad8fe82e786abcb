import { MAX_ATTACHMENT_BYTES } from '@letterdone/core';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { i18n } from '../../locales';
import type { DraftAttachment } from '../../utils/drafts';
import { formatFileSize } from '../../utils/files';
import { createId } from '../../utils/ids';
import { getPickedFileSize, storePickedFile } from './draftFiles';

/** A stored attachment, or the text that tells the user why a file was refused. */
interface PickResult {
  attachment?: DraftAttachment;
  problem?: string;
}

async function storeAsset(asset: DocumentPickerAsset): Promise<PickResult> {
  const { name, mimeType } = asset;
  const size = getPickedFileSize(asset);
  if (size > MAX_ATTACHMENT_BYTES) {
    return {
      problem: i18n.t('compose:problem.fileTooLarge', {
        name,
        limit: formatFileSize(MAX_ATTACHMENT_BYTES),
      }),
    };
  }
  const id = createId();
  try {
    await storePickedFile(id, asset);
  } catch {
    return { problem: i18n.t('compose:problem.fileNotStored', { name }) };
  }
  return {
    attachment: {
      id,
      name,
      size,
      contentType: mimeType || 'application/octet-stream',
      origin: 'device',
    },
  };
}

/** Opens the system's file picker, and copies the chosen files into the app's own storage. */
export async function pickAttachments(): Promise<PickResult[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  const results: PickResult[] = [];
  for (const asset of assets ?? []) results.push(await storeAsset(asset));
  return results;
}
