import { describe, expect, it } from 'vitest';
import { signIn } from '../testing/learner';
import { addClip, addRabbi, withdrawClip, withdrawPermission } from '../testing/operator';
import { useTestServer, VIDEO_BYTES } from '../testing/testServer';

const server = useTestServer();

async function signedClip(fields) {
  const clipId = await addClip(server, fields);
  const phone = await signIn(server);
  const { body } = await phone.get(`/clips/${clipId}/media`).set('Host', 'keva.example:8080');
  return { clipId, ...body };
}

function fetchUrl(url) {
  const { pathname, search } = new URL(url);
  return server.request().get(pathname + search);
}

describe('a signed URL', () => {
  it('is on the host that was asked, and ends in .mp4', async () => {
    const { videoUrl } = await signedClip();

    expect(videoUrl).toMatch(/^http:\/\/keva\.example:8080\/[^?]+\.mp4\?/);
  });

  it('serves a byte range of the video', async () => {
    const { videoUrl } = await signedClip();

    const reply = await fetchUrl(videoUrl).set('Range', 'bytes=2-5').expect(206);

    expect([reply.type, String(reply.body)]).toEqual(['video/mp4', VIDEO_BYTES.slice(2, 6)]);
  });

  it('refuses a range outside the file', async () => {
    const { videoUrl } = await signedClip();

    expect((await fetchUrl(videoUrl).set('Range', 'bytes=50-')).status).toBe(416);
  });

  it('serves the thumbnail', async () => {
    const { thumbnailUrl } = await signedClip();

    expect((await fetchUrl(thumbnailUrl)).type).toBe('image/jpeg');
  });

  it('expires', async () => {
    const { videoUrl } = await signedClip();
    server.setTime('2027-01-10T14:00:00Z');

    expect((await fetchUrl(videoUrl)).status).toBe(403);
  });

  it.each([
    ['a later expiry', (url) => url.replace('expires=1', 'expires=2')],
    ['another signature', (url) => `${url}x`],
    ['no signature', (url) => url.split('?')[0]],
    ['another file', (url) => url.replace('video.mp4', 'thumbnail')],
  ])('is refused with %s', async (_change, alter) => {
    const { videoUrl } = await signedClip();

    expect((await fetchUrl(alter(videoUrl))).status).toBe(403);
  });

  it('stops working the moment its clip is withdrawn', async () => {
    const { clipId, videoUrl } = await signedClip();
    await withdrawClip(server, clipId);

    expect((await fetchUrl(videoUrl)).status).toBe(404);
  });

  it('names no path when the file is missing', async () => {
    const { videoUrl } = await signedClip({ videoKey: 'lost.mp4' });

    expect((await fetchUrl(videoUrl)).body).toEqual({
      error: { code: 'not_found', message: 'This file is missing.' },
    });
  });
});

describe('a rabbi’s photo', () => {
  async function photoOfNewRabbi() {
    const rabbiId = await addRabbi(server);
    const { body } = await (await signIn(server)).get('/rabbis');
    return { rabbiId, photoUrl: body.rabbis[0].photoUrl };
  }

  it('is served from MEDIA_DIR', async () => {
    const { photoUrl } = await photoOfNewRabbi();

    expect((await fetchUrl(photoUrl)).type).toBe('image/jpeg');
  });

  it('goes with the rabbi’s permission', async () => {
    const { rabbiId, photoUrl } = await photoOfNewRabbi();
    await withdrawPermission(server, rabbiId);

    expect((await fetchUrl(photoUrl)).status).toBe(404);
  });
});
