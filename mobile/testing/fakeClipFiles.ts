export const DOWNLOAD_SEC = 2;

const sleep = (seconds) => new Promise((resolve) => setTimeout(resolve, seconds * 1000));

/** Files in memory. A video takes two seconds to come, and reports when it is halfway. */
export function fakeClipFiles() {
  const files = {
    disk: new Map(),
    videoBytes: 1000,
    free: null,
    isCutOff: false,

    async download(url, path, { signal, onProgress }) {
      const isVideo = path.endsWith('.mp4');
      if (isVideo) {
        await sleep(DOWNLOAD_SEC / 2);
        onProgress(0.5);
        await sleep(DOWNLOAD_SEC / 2);
        if (files.isCutOff || signal.aborted) throw new Error('The download stopped.');
      }
      files.disk.set(path, url);
      return isVideo ? files.videoBytes : 0;
    },
    writeText: async (path, text) => void files.disk.set(path, text),
    readText: async (path) => files.disk.get(path) ?? Promise.reject(new Error('No such file.')),
    remove: async (path) => void files.disk.delete(path),
    list: async () => [...files.disk.keys()],
    uriOf: (path) => `file:///clips/${path}`,
    freeBytes: () => files.free,
  };
  return files;
}
