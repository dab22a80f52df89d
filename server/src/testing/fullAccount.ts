import { randomUUID } from 'node:crypto';
import { signIn } from './learner';
import { addClip, addRabbi } from './operator';

/** A learner who has done everything that leaves a record, a week ago by the server's clock. */
export async function addFullAccount(server) {
  const address = 'full@example.com';
  const rabbiId = await addRabbi(server);
  const clipId = await addClip(server, { rabbiId });
  const collectionId = randomUUID();
  const createdAt = server.now.toISOString();

  const phone = await signIn(server, { address });
  await server.request().post('/auth/email/start').send({ address });
  await server.query(`INSERT INTO identities VALUES ('apple', 'subject', $1)`, [phone.id]);
  await phone.setGoal(10).set('Idempotency-Key', randomUUID());
  await phone.follow(rabbiId);
  await phone.get('/feed');
  await phone.watch(clipId, { watchedSec: 600, completed: true });
  await phone.save(clipId);
  await phone.put(`/collections/${collectionId}`, { name: 'Emunah', createdAt });
  await phone.put(`/collections/${collectionId}/clips/${clipId}`);
  server.setTime('2027-01-17T12:00:00Z');
  await phone.sync();

  return { phone, address, rabbiId, clipId, collectionId };
}
