// An operator's plain SQL, as docs/publishing.md gives it.
import { readFileSync } from 'node:fs';
import { beforeEach, describe, expect, it } from 'vitest';
import { signIn } from './testing/learner';
import { addClip } from './testing/operator';
import { useTestServer } from './testing/testServer';

const server = useTestServer();
const PAGE = readFileSync(new URL('../../docs/publishing.md', import.meta.url), 'utf8');

function runExampleUnder(heading) {
  const section = PAGE.slice(PAGE.indexOf(`## ${heading}\n`));
  return server.query(section.match(/```sql\n(.*?)```/s)[1]);
}

describe('the manual’s example', () => {
  let phone;
  const feed = async () => (await phone.get('/feed')).body.clips;
  const hitsFor = async (q) =>
    (await phone.get('/search').query({ tab: 'transcripts', q })).body.results;

  beforeEach(async () => {
    for (const heading of ['A rabbi', 'A clip', 'A transcript']) await runExampleUnder(heading);
    phone = await signIn(server);
  });

  it('puts a captioned clip in the feed', async () => {
    expect(await feed()).toMatchObject([{ title: 'Greet everyone first', hasTranscript: true }]);
  });

  it('makes the transcript searchable', async () => {
    expect(await hitsFor('first to greet')).toHaveLength(1);
  });

  it('keeps a rabbi’s true count through an upsert', async () => {
    await server.query(`
      INSERT INTO rabbis (id, name, photo_url, clip_count) SELECT id, name, photo_url, 9 FROM rabbis
      ON CONFLICT (id) DO UPDATE SET clip_count = excluded.clip_count`);

    expect((await phone.get('/rabbis')).body.rabbis).toMatchObject([{ clipCount: 1 }]);
  });

  it('adds a spelling to search', async () => {
    await runExampleUnder('Spellings');

    expect(await hitsFor('masya')).toHaveLength(1);
  });

  it.each(['Withdrawing a clip', 'Withdrawing a rabbi'])(
    'hides the clip by “%s”',
    async (heading) => {
      await runExampleUnder(heading);

      expect(await feed()).toEqual([]);
    },
  );
});

describe('a bad row is refused by name', () => {
  it.each(['../secret.mp4', '/etc/secret.mp4', 'clips/../../secret.mp4', 'clips\\secret.mp4'])(
    'for the video key %s',
    async (videoKey) => {
      await expect(addClip(server, { videoKey })).rejects.toThrow(
        'video_key_must_be_a_path_inside_media_dir',
      );
    },
  );

  it.each([
    [{ title: ' ' }, 'title_must_have_1_to_200_characters'],
    [{ topics: ['Shabbat '] }, 'topics_must_be_up_to_10_trimmed_names'],
    [{ topics: [['Shabbat']] }, 'topics_must_be_up_to_10_trimmed_names'],
    [{ status: 'draft' }, 'status_must_be_published_or_withdrawn'],
  ])('for a clip with %j', async (fields, rule) => {
    await expect(addClip(server, fields)).rejects.toThrow(rule);
  });

  it.each([
    [0, '[]', 'cue_must_start_at_0_or_later_and_end_after_it_starts'],
    [900, '[{"word": "Start"}]', 'words_must_be_an_array_of_w_startMs_endMs'],
  ])('for a cue that ends at %i with the words %s', async (endMs, words, rule) => {
    const insert = server.query(`INSERT INTO transcript_cues VALUES ($1, 0, 0, $2, 'Start', $3)`, [
      await addClip(server),
      endMs,
      words,
    ]);

    await expect(insert).rejects.toThrow(rule);
  });
});
