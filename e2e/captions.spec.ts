import { clipTitled } from './support/backend';
import { expect, test } from './support/test';

const FIXED_TIME = clipTitled('Make it a fixed time');
const GOLD = 'rgb(255, 209, 102)';

test.beforeEach(async ({ phone, backend }) => {
  await backend.addLearner();
  await phone.signIn();
});

test('check 3: the spoken word is gold within 200 ms of its start', async ({ phone }) => {
  const { words } = FIXED_TIME.cues[1];
  await phone.playFromProfile('Rabbi A. Lev', FIXED_TIME.title);
  await phone.turnOnCaptions();

  await phone.playFromTranscript(FIXED_TIME.cues[1]);
  await expect(phone.spokenWord).toHaveCSS('color', GOLD);
  const { text, positionMs } = await phone.nextSpokenWord();

  const justBegun = words.filter(({ startMs }) => Math.abs(positionMs - startMs) <= 200);
  expect(justBegun.map(({ w }) => w)).toContain(text);
});

test('check 4: a clip without a transcript has no CC or transcript button', async ({ phone }) => {
  await phone.playFromProfile('Rabbi A. Lev', 'Tip the scale');

  await expect(phone.heading('Tip the scale')).toBeVisible();
  await expect(phone.clip.getByLabel(/^(Captions|Transcript)$/)).toHaveCount(0);
});

test('check 5: tapping the line at 42000 ms resumes at 0:42', async ({ phone }) => {
  await phone.playFromProfile('Rabbi A. Lev', FIXED_TIME.title);
  await phone.tap('Transcript');

  await phone.tap(/^0:42/);

  expect((await phone.expectPlaying()).startSec).toBeCloseTo(42, 0);
});

test('a transcript opens with the current line in view', async ({ phone }) => {
  const lastCue = FIXED_TIME.cues.at(-1);
  await phone.playFromProfile('Rabbi A. Lev', FIXED_TIME.title);
  await phone.playFromTranscript(lastCue);

  await phone.tap('Transcript');

  await expect(phone.text(lastCue.text)).toBeInViewport();
});

test('a long cue moves on, so that its last word is in the two lines shown', async ({ phone }) => {
  const { title, cues } = clipTitled('Not yours to finish');
  const longCue = cues.find((cue) => cue.words.length >= 30);
  await phone.playFromProfile('Rabbi A. Lev', title);
  await phone.turnOnCaptions();
  const { w, startMs, endMs } = longCue.words.at(-1);

  await phone.clip.locator('video').evaluate(
    (video, seconds) => {
      video.currentTime = seconds;
      video.pause();
    },
    (startMs + endMs) / 2000,
  );

  await expect(phone.spokenWord).toHaveText(w);
  await expect(phone.spokenWord).toBeInViewport({ ratio: 0.9 });
  await expect(phone.clip.getByTestId('caption-window')).toHaveCSS('height', '52px');
});
