import { beforeEach, describe, expect, it } from 'vitest';
import { signIn } from '../testing/learner';
import { addClip, addRabbi, withdrawPermission } from '../testing/operator';
import { useTestServer } from '../testing/testServer';

const server = useTestServer();
const [SUNDAY, MONDAY, TUESDAY] = ['2027-01-10', '2027-01-11', '2027-01-12'];
const [WEDNESDAY, THURSDAY] = ['2027-01-13', '2027-01-14'];
const NEW_YORK = 'America/New_York';
let phone, rabbiId, clipId;

beforeEach(async () => {
  rabbiId = await addRabbi(server);
  clipId = await addClip(server, { rabbiId });
  phone = await signIn(server, { timezone: NEW_YORK });
  await phone.setGoal(10);
});

function learn(...dates) {
  return phone.upload(
    dates.map((localDate) => phone.event(clipId, { localDate, watchedSec: 600 })),
  );
}

function learned(...dates) {
  return dates.map((localDate) => ({ localDate, status: 'learned' }));
}

describe('the days', () => {
  it('keep Monday evening in New York as Monday in Jerusalem', async () => {
    server.setTime('2027-01-11T21:00:00-05:00');
    await learn(MONDAY);

    const { days } = await phone.sync({ today: TUESDAY, timezone: 'Asia/Jerusalem' });

    expect(days).toEqual(learned(MONDAY));
  });

  it('take three offline days uploaded on Thursday, and leave Thursday empty', async () => {
    server.setTime(`${THURSDAY}T15:00:00Z`);

    await learn(MONDAY, TUESDAY, WEDNESDAY);

    expect((await phone.sync()).days).toEqual(learned(MONDAY, TUESDAY, WEDNESDAY));
  });

  it('add up the time from two phones', async () => {
    const otherPhone = await signIn(server);

    await phone.watch(clipId, { watchedSec: 360 });
    await otherPhone.watch(clipId, { watchedSec: 240 });

    expect((await phone.sync()).days).toEqual(learned(SUNDAY));
    expect((await otherPhone.sync()).days).toEqual(learned(SUNDAY));
  });

  it('hand Monday’s Shmita back to a learner who flies west into Monday', async () => {
    await learn(SUNDAY);
    server.setTime('2027-01-12T00:30:00-05:00');
    await phone.sync({ today: TUESDAY, timezone: NEW_YORK });

    await learn(MONDAY);
    await phone.sync({ today: MONDAY, timezone: 'America/Los_Angeles' });

    expect(
      await server.query(
        'SELECT local_date::text AS "localDate", status FROM day_records ORDER BY 1',
      ),
    ).toEqual(learned(SUNDAY, MONDAY));
  });
});

describe('today', () => {
  it('is the date that the phone sent', async () => {
    expect((await phone.sync({ today: MONDAY })).today).toBe(MONDAY);
  });

  it('is the date in the learner’s zone when the phone’s cannot be right', async () => {
    server.setTime('2027-01-11T21:00:00-05:00');

    expect((await phone.sync({ today: '2031-01-01' })).today).toBe(MONDAY);
  });
});

describe('the learner’s time zone', () => {
  it('follows the device that synced last', async () => {
    await phone.sync({ timezone: 'Asia/Jerusalem' });

    expect(await server.query('SELECT timezone FROM users')).toEqual([
      { timezone: 'Asia/Jerusalem' },
    ]);
  });

  it('stays as it was when the device names an unknown one', async () => {
    await phone.sync({ timezone: 'Nowhere/Land' });

    expect(await server.query('SELECT timezone FROM users')).toEqual([{ timezone: NEW_YORK }]);
  });
});

describe('the recap', () => {
  const openNextWeek = () => server.setTime('2027-01-17T15:00:00Z');

  it('is not offered until the week is over', async () => {
    await learn(SUNDAY);

    expect((await phone.sync()).recap).toBeNull();
  });

  it('describes the last completed week', async () => {
    await phone.watch(clipId, { watchedSec: 630, completed: true });
    openNextWeek();

    expect((await phone.sync()).recap).toMatchObject({
      weekStart: SUNDAY,
      minutes: 10,
      clipsCompleted: 1,
      daysLearned: 1,
      topRabbis: [{ id: rabbiId, name: 'Rabbi A. Lev', watchedSec: 630 }],
    });
  });

  it('is updated in the database by events that arrive late', async () => {
    await learn(SUNDAY);
    openNextWeek();
    await phone.sync();

    await learn(THURSDAY);

    expect(await server.query('SELECT minutes, days_learned FROM weekly_recaps')).toEqual([
      { minutes: 20, days_learned: 2 },
    ]);
  });

  it('does not name a rabbi who has withdrawn permission', async () => {
    await learn(SUNDAY);
    await withdrawPermission(server, rabbiId);
    openNextWeek();

    expect((await phone.sync()).recap.topRabbis).toEqual([]);
  });
});
