import { toPng } from 'html-to-image';
import type { SharingProvider } from '@/dependencies/SharingProvider';

function downloadFile(fileName: string, dataUri: string) {
  Object.assign(document.createElement('a'), { download: fileName, href: dataUri }).click();
}

/** Downloads the file that a phone would pass to the system share sheet. */
export const fakeSharing: SharingProvider = {
  async shareViewImage({ current: view }) {
    if (!(view instanceof HTMLElement)) throw new Error('viewRef must refer to a mounted view.');
    downloadFile('waft.png', await toPng(view));
  },

  shareCsvFile(fileName, contents) {
    downloadFile(fileName, `data:text/csv;charset=utf-8,${encodeURIComponent(contents)}`);
    return Promise.resolve();
  },

  // A download leaves no copy with the page.
  deleteSharedFiles: () => undefined,
};
