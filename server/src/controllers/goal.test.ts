import { goalOn } from '@keva/core';
import { beforeEach, expect, it } from 'vitest';
import { signIn } from '../testing/learner';
import { addClip } from '../testing/operator';
import { useTestServer } from '../testing/testServer';

const server = useTestServer();
const [SUNDAY, MONDAY, TUESDAY] = ['2027-01-10', '2027-01-11', '2027-01-12'];
let phone, clipId;

beforeEach(async () => {
  clipId = await addClip(server);
  phone = await signIn(server);
  await phone.setGoal(10);
  server.setTime(`${TUESDAY}T12:00:00Z`);
});

async function goalOf(date) {
  return goalOn((await phone.sync()).goalChanges, date);
}

it.each([15, 0, '10', undefined])('refuses %o as a goal, and names the cause', async (goal) => {
  const reply = await phone.setGoal(goal).expect(400);

  expect(reply.body.error.message).toContain('must be 10, 20 or null');
  expect(await goalOf(TUESDAY)).toBe(10);
});

it('takes null as “no limit”', async () => {
  await phone.setGoal(null);

  expect(await goalOf(TUESDAY)).toBeNull();
});

it('keeps a repeated change once', async () => {
  await phone.setGoal(20);
  await phone.setGoal(20);

  expect((await phone.sync()).goalChanges).toHaveLength(2);
});

it('scores Monday by Monday’s goal when its events arrive after a change', async () => {
  await phone.setGoal(20, TUESDAY);

  await phone.watch(clipId, { localDate: MONDAY, watchedSec: 600 });

  expect((await phone.sync()).days).toEqual([{ localDate: MONDAY, status: 'learned' }]);
});

it('applies a late change from today when its own date would undo a learned day', async () => {
  await phone.watch(clipId, { localDate: MONDAY, watchedSec: 600 });

  await phone.setGoal(20, MONDAY, `${MONDAY}T08:00:00Z`);

  expect([await goalOf(MONDAY), await goalOf(TUESDAY)]).toEqual([10, 20]);
});

it('lets the more recently made change win, whichever arrives last', async () => {
  await phone.setGoal(20, MONDAY, `${MONDAY}T09:00:00Z`);
  await phone.setGoal(null, MONDAY, `${MONDAY}T08:00:00Z`);

  expect(await goalOf(TUESDAY)).toBe(20);
});

it('does not let a change from a clock in the future outrank later ones', async () => {
  await phone.setGoal(20, '2031-01-01', '2031-01-01T00:00:00Z');
  server.setTime(`${TUESDAY}T13:00:00Z`);

  await phone.setGoal(null);

  expect([await goalOf(SUNDAY), await goalOf(TUESDAY)]).toEqual([10, null]);
});
