// Publishes with plain SQL, as an operator does.

export async function addRabbi(server, { name = 'Rabbi A. Lev', permission = true } = {}) {
  const [{ id }] = await server.query(
    `INSERT INTO rabbis (name, bio, photo_url, permission_granted)
     VALUES ($1, 'A fictional teacher.', 'picture.jpg', $2) RETURNING id`,
    [name, permission],
  );
  return id;
}

export async function addClips(server, count, fields = {}) {
  const { title = 'A lesson', topics = [], status = 'published', videoKey = 'clip.mp4' } = fields;
  const rows = await server.query(
    `INSERT INTO clips (rabbi_id, title, topics, duration_sec, video_key, thumbnail_key, status)
     SELECT $1, $2, $3, 60, $4, 'picture.jpg', $5 FROM generate_series(1, $6) RETURNING id`,
    [fields.rabbiId ?? (await addRabbi(server)), title, topics, videoKey, status, count],
  );
  return rows.map((row) => row.id);
}

export async function addClip(server, fields) {
  const [id] = await addClips(server, 1, fields);
  return id;
}

/** One cue a line, each five seconds long. */
export async function addCues(server, clipId, lines) {
  await server.query(
    `INSERT INTO transcript_cues (clip_id, index, start_ms, end_ms, text)
     SELECT $1, n - 1, (n - 1) * 5000, n * 5000, line
     FROM unnest($2::text[]) WITH ORDINALITY AS lines (line, n)`,
    [clipId, lines],
  );
}

export async function withdrawClip(server, clipId) {
  await server.query(`UPDATE clips SET status = 'withdrawn' WHERE id = $1`, [clipId]);
}

export async function withdrawPermission(server, rabbiId) {
  await server.query(`UPDATE rabbis SET permission_granted = false WHERE id = $1`, [rabbiId]);
}
