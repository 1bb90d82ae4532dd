import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import type { SharingProvider } from '@/dependencies/SharingProvider';

const EXPORT_DIRECTORY_NAME = 'exports';
const IMAGE_FILE_NAME = 'waft.png';

function deleteSharedFiles() {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/**
 * Deletes the previous export. An export cannot be deleted when `shareAsync` resolves, because on
 * Android the receiving app may read it later.
 */
function createExportFile(fileName: string): File {
  deleteSharedFiles();
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create();
  const file = new File(directory, fileName);
  file.create();
  return file;
}

export const deviceSharing: SharingProvider = {
  deleteSharedFiles,

  async shareViewImage(viewRef) {
    const base64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
    const file = createExportFile(IMAGE_FILE_NAME);
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },

  async shareCsvFile(fileName, contents) {
    const file = createExportFile(fileName);
    file.write(contents);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
