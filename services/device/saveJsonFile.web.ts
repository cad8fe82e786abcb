import { saveBlob } from '../mail/attachments.web';

export function saveJsonFile(fileName: string, json: string): Promise<void> {
  saveBlob(new Blob([json]), fileName);
  return Promise.resolve();
}
