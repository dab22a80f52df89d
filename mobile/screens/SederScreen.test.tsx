import { act, screen } from '@testing-library/react-native';
import { noNetwork } from '@/testing/fakeServer';
import { launchIntoFeed, pass, press } from '@/testing/launchApp';
import { setAppState } from '@/testing/phone';
import { dayOf, MONDAY } from '@/testing/samples';

const RECAP = {
  weekStart: '2027-01-03',
  minutes: 84,
  clipsCompleted: 9,
  daysLearned: 6,
  topRabbis: [],
};

async function openSeder(snapshot) {
  const server = await launchIntoFeed({ snapshot });
  server.fault = noNetwork;
  await press(/Open Seder/);
}

function expectToday(standing, streak) {
  expect(screen.getByLabelText(`Today: ${standing}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Day streak: ${streak}`)).toBeOnTheScreen();
}

it('empties the ring and keeps the streak when left open past midnight', async () => {
  jest.setSystemTime(new Date('2027-01-11T23:59:50'));
  await openSeder({ dayTotals: [dayOf(MONDAY, 600)] });

  await pass(10);

  expectToday('0 of 10 minutes', 1);
});

it('empties the ring and keeps the streak when resumed the next day', async () => {
  await openSeder({ dayTotals: [dayOf(MONDAY, 600)] });

  jest.setSystemTime(new Date('2027-01-12T08:00:00'));
  await act(async () => setAppState('active'));

  expectToday('0 of 10 minutes', 1);
});

it('reopens today when the goal is raised, with no network', async () => {
  await openSeder({ dayTotals: [dayOf('2027-01-10', 600), dayOf(MONDAY, 600)] });

  await press('Change goal');
  await press(/^20 minutes/);
  await press('Save goal');

  expectToday('10 of 20 minutes', 1);
});

it('tells a screen reader all that a day’s sheet says', async () => {
  await openSeder({ dayTotals: [dayOf('2027-01-09', 600), dayOf('2027-01-10', 250, 3)] });

  expect(screen.getByLabelText(/^Sunday, 10 January/)).toHaveAccessibleName(
    'Sunday, 10 January. Shmita. 4 of 10 minutes. 3 clips finished. 2 Shevat 5787. This was the week’s Shmita day, so your streak held at 1. Each Sunday brings a new one.',
  );
});

it('pages the calendar back as far as the first month', async () => {
  await openSeder({ dayTotals: [dayOf('2026-12-20', 60)] });

  await press('Previous month');

  expect(screen.getByText('December 2026')).toBeOnTheScreen();
  expect(screen.getByLabelText('Previous month')).toBeDisabled();
});

it('says when minutes are waiting to sync', async () => {
  const server = await launchIntoFeed();
  await pass(5);
  server.fault = noNetwork;

  await press(/Open Seder/);

  expect(screen.getByText(/waiting to sync/)).toBeOnTheScreen();
});

it('asks the learner to check the date when the server could not use the phone’s', async () => {
  await openSeder({ today: '2027-01-05' });

  expect(screen.getByText(/Keva is counting today as Tuesday, 5 January/)).toBeOnTheScreen();
});

describe('the weekly recap', () => {
  it('is offered on the feed once', async () => {
    await launchIntoFeed({ snapshot: { recap: RECAP } });

    await press(/Your week in Torah/);
    await press('Back');

    expect(screen.queryByText('Your week in Torah')).toBeNull();
  });

  it('stays on Seder for the week', async () => {
    await openSeder({ recap: RECAP });

    expect(screen.getByText('84 minutes · 3 – 9 January')).toBeOnTheScreen();
  });

  it('is not shown once a newer week has ended', async () => {
    await openSeder({ recap: { ...RECAP, weekStart: '2026-12-27' } });

    expect(screen.queryByText('Your week in Torah')).toBeNull();
  });
});
