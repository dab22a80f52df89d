import type { ClipFiles } from '@/lib/services/services';

const openCache = (): Promise<Cache> => caches.open('keva.preview.clips');
const blobUrls = new Map<string, string>();

async function write(path: string, blob: Blob): Promise<void> {
  await (await openCache()).put(`/${path}`, new Response(blob));
  blobUrls.set(path, URL.createObjectURL(await read(path)));
}

async function read(path: string): Promise<Blob> {
  const response = await (await openCache()).match(`/${path}`);
  if (!response) throw new Error(`There is no file ${path}.`);
  return response.blob();
}

function counting(onBytes: (bytesSoFar: number) => void): TransformStream<Uint8Array, Uint8Array> {
  let bytesSoFar = 0;
  return new TransformStream({
    transform(chunk, stream) {
      bytesSoFar += chunk.length;
      onBytes(bytesSoFar);
      stream.enqueue(chunk);
    },
  });
}

/** Stands in for the phone's files. The bytes are kept in the browser's cache and play from there. */
export const browserClipFiles: ClipFiles = {
  async download(url, path, { signal, onProgress }) {
    const { ok, body, headers } = await fetch(url, { signal, cache: 'no-store' });
    if (!ok || !body) throw new Error('The download was refused.');

    const totalBytes = Number(headers.get('Content-Length'));
    const counted = body.pipeThrough(counting((bytes) => onProgress?.(bytes / totalBytes)));
    const blob = await new Response(counted, { headers }).blob();
    await write(path, blob);
    return blob.size;
  },
  writeText: (path, text) => write(path, new Blob([text])),
  readText: async (path) => (await read(path)).text(),
  async remove(path) {
    URL.revokeObjectURL(this.uriOf(path));
    blobUrls.delete(path);
    await (await openCache()).delete(`/${path}`);
  },
  // The app lists its files at launch, so that is when those from earlier visits get their URLs.
  async list() {
    const requests = await (await openCache()).keys();
    const paths = requests.map(({ url }) => new URL(url).pathname.slice(1));
    for (const path of paths.filter((each) => !blobUrls.has(each))) {
      blobUrls.set(path, URL.createObjectURL(await read(path)));
    }
    return paths;
  },
  uriOf: (path) => blobUrls.get(path) ?? 'blob:missing',
  freeBytes: () => null,
};
