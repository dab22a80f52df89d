import { randomUUID } from 'node:crypto';
import { addDays, addToDayTotals, DAILY_GOALS, evaluateProgress } from '@keva/core';
import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { signIn } from '../testing/learner';
import { addClip } from '../testing/operator';
import { useTestServer } from '../testing/testServer';

const server = useTestServer();
const [FIRST_DAY, TODAY] = ['2027-01-10', '2027-01-26'];
const SEEDED = { seed: 115, numRuns: 15 };
let clipId;

beforeEach(async () => {
  clipId = await addClip(server);
});

const anyDate = fc.nat(16).map((offset) => addDays(FIRST_DAY, offset));
const anyEvent = fc.record({
  localDate: anyDate,
  watchedSec: fc.nat(900),
  completed: fc.boolean(),
});
const anyEvents = fc
  .array(anyEvent, { minLength: 12, maxLength: 24 })
  .map((events) => events.map((event) => ({ id: randomUUID(), ...event })));

/** A learner who joined on the first day with a ten-minute goal; it is now today. */
async function newLearner() {
  server.setTime(`${FIRST_DAY}T12:00:00Z`);
  const phone = await signIn(server, { address: `${randomUUID()}@example.com` });
  await phone.setGoal(10);
  server.setTime(`${TODAY}T12:00:00Z`);
  return phone;
}

async function storedProgress(phone) {
  const days = await server.query(
    `SELECT local_date::text AS "localDate", status FROM day_records WHERE user_id = $1 ORDER BY 1`,
    [phone.id],
  );
  const [streak] = await server.query(
    'SELECT current, longest FROM streak_states WHERE user_id = $1',
    [phone.id],
  );
  return { days, streak };
}

it('gives the same days and streak whatever the order and repetition of events', async () => {
  const eventsAndJumble = anyEvents.chain((events) => {
    const twice = [...events, ...events];
    return fc.tuple(fc.constant(events), fc.shuffledSubarray(twice, { minLength: twice.length }));
  });

  const property = fc.asyncProperty(eventsAndJumble, async ([events, jumble]) => {
    const [tidy, untidy] = [await newLearner(), await newLearner()];

    await tidy.upload(events.map((event) => tidy.event(clipId, event)));
    for (const event of jumble) await untidy.watch(clipId, event);

    expect(await storedProgress(untidy)).toEqual(await storedProgress(tidy));
  });
  await fc.assert(property, SEEDED);
});

it('confirms what a phone worked out offline from its own events', async () => {
  const property = fc.asyncProperty(anyEvents, async (events) => {
    const phone = await newLearner();
    const { goalChanges } = await phone.sync();
    const dayTotals = events.reduce(addToDayTotals, []);
    const offline = evaluateProgress({ goalChanges, dayTotals }, TODAY);

    await phone.upload(events.map((event) => phone.event(clipId, event)));

    expect(offline).toMatchObject(await storedProgress(phone));
  });
  await fc.assert(property, SEEDED);
});

it('agrees with the phone after a sync, through any mix of events and goal changes', async () => {
  const anyGoalChange = fc.record({ goal: fc.constantFrom(...DAILY_GOALS), localDate: anyDate });
  const anySteps = fc.array(fc.oneof(anyEvent, anyEvent, anyGoalChange), { minLength: 15 });

  const property = fc.asyncProperty(anySteps, async (steps) => {
    const phone = await newLearner();
    for (const step of steps) {
      await ('goal' in step ? phone.setGoal(step.goal, step.localDate) : phone.watch(clipId, step));
    }

    const onPhone = evaluateProgress(await phone.sync(), TODAY);

    expect(onPhone).toMatchObject(await storedProgress(phone));
  });
  await fc.assert(property, SEEDED);
});
