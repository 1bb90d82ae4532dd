import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface SharingProvider {
  /** Captures the view as a PNG and opens the system share sheet with it. */
  shareViewImage: (viewRef: RefObject<View | null>) => Promise<void>;
  /** Opens the system share sheet with `contents` as a UTF-8 CSV file. */
  shareCsvFile: (fileName: string, contents: string) => Promise<void>;
  /** Deletes the device's copy of what was last shared. */
  deleteSharedFiles: () => void;
}
