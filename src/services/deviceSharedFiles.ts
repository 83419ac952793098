import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { TextFile } from './types';

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

/**
 * Writes to the cache directory, because the system share sheet takes local files only. The file
 * stays, because the receiving app can read it after the sheet has closed.
 */
export async function shareDeviceFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = new File(getSharedDirectory(), name);
  file.create({ overwrite: true, intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export function deleteDeviceSharedFiles(): void {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}
