import { beforeEach, describe, expect, it } from 'vitest';
import { signIn } from '../testing/learner';
import {
  addClip,
  addClips,
  addCues,
  addRabbi,
  withdrawClip,
  withdrawPermission,
} from '../testing/operator';
import { useTestServer } from '../testing/testServer';

const server = useTestServer();
let phone;

beforeEach(async () => {
  phone = await signIn(server);
});

async function search(tab, q) {
  return (await phone.get('/search').query({ tab, q }).expect(200)).body.results;
}

/** Makes the text a rabbi's name, a topic and a transcript's line. */
async function publishEverywhere(text) {
  const rabbiId = await addRabbi(server, { name: text });
  const clipId = await addClip(server, { rabbiId, topics: [text] });
  await addCues(server, clipId, [text]);
  return { rabbiId, clipId };
}

async function clipSaying(...lines) {
  const clipId = await addClip(server);
  await addCues(server, clipId, lines);
  return clipId;
}

describe.each(['rabbis', 'topics', 'transcripts'])('searching %s', (tab) => {
  it.each([
    ['who you are', 'Be who you are'],
    ['happine', 'Happiness'],
    ['  PIRKEI   avot ', 'Pirkei Avot'],
    ['שבת', 'שַׁבָּת'],
    ['ישראל', 'כָּל־יִשְׂרָאֵל'],
    ['maaser', "ma'aser"],
    ['ma’aser', "ma'aser"],
    ['רמבם', 'רמב״ם'],
    ['רמב"ם', 'רמבם'],
    ['Shabbos', 'Shabbat'],
    ['Sukkos', 'Sukkot'],
    ['emuna', 'emunah'],
    ['“fixed time”', 'A fixed time'],
    ['levy', 'Lévy'],
    ['G-d', 'Trust in God'],
    ['god', 'Trust in G-d'],
    ['Y. Y.', 'Rabbi Y. Y. Amit'],
    ['Abraham', 'Avraham’s tent'],
  ])('for %s finds %s', async (typed, text) => {
    await publishEverywhere(text);

    expect(await search(tab, typed)).toHaveLength(1);
  });

  it.each(['good', 'a:b & (', '\0', 'zz\0zz', "'; --", '%%', 'G', '12:*|!'])(
    'for %j finds nothing',
    async (typed) => {
      await publishEverywhere('God gave a blessing');

      expect(await search(tab, typed)).toEqual([]);
    },
  );

  it('finds nothing of a rabbi who withdrew permission', async () => {
    const { rabbiId } = await publishEverywhere('Shabbat');
    await withdrawPermission(server, rabbiId);

    expect(await search(tab, 'Shabbat')).toEqual([]);
  });
});

describe('a hit in a transcript', () => {
  it('names the clip and the start of its first matching cue', async () => {
    const clipId = await clipSaying('Welcome.', 'Light the candles.', 'Two candles.');

    expect(await search('transcripts', 'candles')).toMatchObject([
      { clip: { id: clipId }, startMs: 5000 },
    ]);
  });

  it('keeps the original words, and marks the matches as data', async () => {
    await clipSaying('<b>On</b> Shabbat, rest.');

    const [{ snippet }] = await search('transcripts', 'shabbos');

    expect(snippet).toEqual([
      { text: '<b>On</b> ', isMatch: false },
      { text: 'Shabbat', isMatch: true },
      { text: ', rest.', isMatch: false },
    ]);
  });

  it('comes first when it holds the words as a phrase', async () => {
    const scatteredId = await clipSaying('Are you the one who asked?');
    const phraseId = await clipSaying('Be who you are.');

    const hits = await search('transcripts', 'who you are');

    expect(hits.map((hit) => hit.clip.id)).toEqual([phraseId, scatteredId]);
  });

  it('goes when its clip is withdrawn', async () => {
    await withdrawClip(server, await clipSaying('Plant a carob.'));

    expect(await search('transcripts', 'carob')).toEqual([]);
  });
});

it('counts only a topic’s visible clips', async () => {
  const [clipId] = await addClips(server, 3, { topics: ['Emunah'] });
  await withdrawClip(server, clipId);

  expect(await search('topics', 'emunah')).toEqual([{ name: 'Emunah', clipCount: 2 }]);
});

it('refuses a query past the limit, and says what the limit is', async () => {
  const { body } = await phone
    .get('/search')
    .query({ tab: 'topics', q: 'a'.repeat(201) })
    .expect(400);

  expect(body.error.message).toContain('at most 200 characters');
});
