import type { Clip, ClipFacts, ClipMedia } from '@keva/core';
import type { Request } from 'express';
import type { Parts } from '../config/parts';
import { keyedHash } from './secrets';

const HOUR_MS = 60 * 60 * 1000;
const MEDIA_URL_LIFETIME_HOURS = 1;

export const VIDEO_FILE = 'video.mp4';
const THUMBNAIL_FILE = 'thumbnail';

/** Gives catalogue rows their URLs, on the host that the request was sent to. */
export interface Links {
  media(clipId: string): ClipMedia;
  clip(row: ClipFacts): Clip;
  rabbi<Row extends { id: string; photoUrl: string }>(row: Row): Row;
}

export function mediaSignature(secret: string, path: string, expires: number): string {
  return keyedHash(secret, `media ${path} ${expires}`);
}

export function linksFor(request: Request, { signingSecret, clock }: Parts): Links {
  const origin = `${request.protocol}://${request.host}`;
  // Rounded up to the hour, so that a URL stays the same for long enough to be cached.
  const expires = (Math.ceil(clock().getTime() / HOUR_MS) + MEDIA_URL_LIFETIME_HOURS) * HOUR_MS;

  function signedUrl(clipId: string, file: string): string {
    const path = `/media/${clipId}/${file}`;
    const signature = mediaSignature(signingSecret, path, expires);
    return `${origin}${path}?expires=${expires}&signature=${signature}`;
  }

  const links: Links = {
    media: (clipId) => ({
      videoUrl: signedUrl(clipId, VIDEO_FILE),
      thumbnailUrl: signedUrl(clipId, THUMBNAIL_FILE),
    }),
    clip: (row) => ({ ...row, ...links.media(row.id), rabbi: links.rabbi(row.rabbi) }),
    rabbi: (row) => {
      const isInMediaDir = !/^https?:\/\//.test(row.photoUrl);
      return isInMediaDir ? { ...row, photoUrl: `${origin}/rabbis/${row.id}/photo` } : row;
    },
  };
  return links;
}
