import { beforeEach, expect, it } from 'vitest';
import { signIn } from '../testing/learner';
import { addClip, addCues, withdrawClip } from '../testing/operator';
import { useTestServer } from '../testing/testServer';

const server = useTestServer();
let phone, clipId;

beforeEach(async () => {
  clipId = await addClip(server);
  phone = await signIn(server);
});

const hasTranscript = async () => (await phone.get(`/clips/${clipId}`)).body.hasTranscript;

async function lookUp() {
  const reply = await phone.post('/clips/lookup', { clipIds: [clipId] }).set('Host', 'keva.test');
  return reply.body.clips[0];
}

it('has a transcript once the operator adds cues', async () => {
  await addCues(server, clipId, ['Start today.']);

  expect(await hasTranscript()).toBe(true);
});

it('has no transcript once its cues are deleted', async () => {
  await addCues(server, clipId, ['Start today.']);

  await server.query('DELETE FROM transcript_cues');

  expect(await hasTranscript()).toBe(false);
});

it('gives the cues in the order that they are spoken', async () => {
  await addCues(server, clipId, ['First.', 'Second.']);

  expect((await phone.get(`/clips/${clipId}/transcript`)).body.cues).toMatchObject([
    { startMs: 0, text: 'First.' },
    { startMs: 5000, text: 'Second.' },
  ]);
});

it.each(['', '/media', '/transcript'])(
  'has nothing at /clips/:id%s once withdrawn',
  async (part) => {
    await withdrawClip(server, clipId);

    expect((await phone.get(`/clips/${clipId}${part}`)).status).toBe(404);
  },
);

it('leaves a withdrawn clip out of a lookup', async () => {
  const withdrawnId = await addClip(server, { status: 'withdrawn' });

  const { body } = await phone.post('/clips/lookup', { clipIds: [withdrawnId, clipId] });

  expect(body.clips).toMatchObject([{ id: clipId }]);
});

it('names the rabbi in a lookup just as in the clip', async () => {
  const { body } = await phone.get(`/clips/${clipId}`).set('Host', 'keva.test');

  expect((await lookUp()).rabbi).toEqual(body.rabbi);
});

it('shows in a lookup that a cue was corrected', async () => {
  await addCues(server, clipId, ['Start tomorrow.']);
  const before = await lookUp();

  await server.query(`UPDATE transcript_cues SET text = 'Start today.'`);

  expect((await lookUp()).transcriptHash).not.toBe(before.transcriptHash);
});
