import { clipSchema, transcriptSchema } from '@keva/core';
import type { Api } from '@/lib/api';
import type { ClipFiles, Transfer } from '@/lib/services/services';
import { pathsOf, type CachedClip } from './cacheRules';

export type FetchedClip = Pick<CachedClip, 'clip' | 'filePath' | 'sizeBytes'>;

export async function fetchClipFiles(
  api: Api,
  files: ClipFiles,
  clipId: string,
  transfer: Transfer,
): Promise<FetchedClip> {
  const paths = pathsOf(clipId);
  const { videoUrl, thumbnailUrl, ...clip } = await api.request(
    { path: `/clips/${clipId}` },
    clipSchema,
  );
  const posterBytes = await files.download(thumbnailUrl, paths.poster, { signal: transfer.signal });
  const videoBytes = await files.download(videoUrl, paths.video, transfer);
  // Last, and even when it is empty: a reply from Keva shows that no captive portal has cut in.
  await fetchTranscriptFile(api, files, clipId);

  return { clip, filePath: paths.video, sizeBytes: posterBytes + videoBytes };
}

export async function fetchTranscriptFile(
  api: Api,
  files: ClipFiles,
  clipId: string,
): Promise<void> {
  const transcript = await api.request({ path: `/clips/${clipId}/transcript` }, transcriptSchema);
  await files.writeText(pathsOf(clipId).transcript, JSON.stringify(transcript));
}
