import { randomUUID } from 'node:crypto';

/** Signs in by email and returns the calls that a phone makes. */
export async function signIn(server, { address = 'name@example.com', timezone = 'UTC' } = {}) {
  await server.request().post('/auth/email/start').send({ address }).expect(204);
  const { body } = await server
    .request()
    .post('/auth/email/verify')
    .send({ address, code: server.mailbox.get(address), timezone })
    .expect(200);
  return phoneOf(server, body);
}

export function phoneOf(server, { token, learnerId }) {
  const call = (method) => (path, body) =>
    server.request()[method](path).auth(token, { type: 'bearer' }).send(body);
  const timestamp = () => server.now.toISOString();
  const serverDate = () => timestamp().slice(0, 10);

  const phone = {
    id: learnerId,
    token,
    get: call('get'),
    put: call('put'),
    post: call('post'),
    patch: call('patch'),
    delete: call('delete'),

    sync: async (query = {}) =>
      (await phone.get('/sync').set('Host', 'keva.test').query(query).expect(200)).body,
    follow: (rabbiId, createdAt = timestamp()) => phone.put(`/follows/${rabbiId}`, { createdAt }),
    save: (clipId, savedAt = timestamp()) => phone.put(`/saves/${clipId}`, { savedAt }),
    unsave: (clipId, savedAt) => phone.delete(`/saves/${clipId}`).query({ savedAt }).expect(204),
    setGoal: (dailyGoalMinutes, localDate = serverDate(), changedAt = timestamp()) =>
      phone.put('/goal', { dailyGoalMinutes, localDate, changedAt }),

    /** A minute of the clip, watched now, unless `fields` says otherwise. */
    event: (clipId, fields) => ({
      id: randomUUID(),
      clipId,
      watchedSec: 60,
      completed: false,
      skipped: false,
      localDate: serverDate(),
      createdAt: timestamp(),
      ...fields,
    }),
    upload: (events) => phone.post('/watch-events', { events }),
    watch: (clipId, fields) => phone.upload([phone.event(clipId, fields)]).expect(200),
  };
  return phone;
}
