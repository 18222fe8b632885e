import type { DownloadedFile } from '@bank/client/api';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const DIRECTORY_NAME = 'shared';

export function deleteSharedFiles(): void {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/** The receiving app may read the file after the share sheet closes, so it stays until the next share or start. */
export async function shareFile({ fileName, mediaType, content }: DownloadedFile): Promise<void> {
  deleteSharedFiles();
  const file = new File(Paths.cache, DIRECTORY_NAME, fileName.replace(/[/\\]/g, '-'));
  file.create({ intermediates: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: mediaType, dialogTitle: fileName });
}
