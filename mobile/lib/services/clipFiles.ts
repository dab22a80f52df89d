import { Directory, File, Paths } from 'expo-file-system';
import type { ClipFiles } from './services';

// In Documents, because the system may empty Caches.
const FOLDER = new Directory(Paths.document, 'clips');

function deleteIfThere(file: File): void {
  if (file.exists) file.delete();
}

export const documentClipFiles: ClipFiles = {
  async download(url, path, { signal, onProgress }) {
    FOLDER.create({ idempotent: true });
    // Android leaves the part that it got when a download fails, so the real name comes last.
    const partial = new File(FOLDER, `${path}.partial`);
    try {
      await File.downloadFileAsync(url, partial, {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) => {
          if (totalBytes > 0) onProgress?.(bytesWritten / totalBytes);
        },
      });
    } catch (error) {
      deleteIfThere(partial);
      throw error;
    }

    const whole = new File(FOLDER, path);
    await partial.move(whole, { overwrite: true });
    return whole.size;
  },
  writeText: async (path, text) => new File(FOLDER, path).write(text),
  readText: (path) => new File(FOLDER, path).text(),
  remove: async (path) => deleteIfThere(new File(FOLDER, path)),
  list: async () => (FOLDER.exists ? FOLDER.list().map(({ name }) => name) : []),
  uriOf: (path) => Paths.join(FOLDER, path),
  freeBytes: () => Paths.availableDiskSpace,
};
