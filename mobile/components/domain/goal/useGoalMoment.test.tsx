import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { haptics } from '@/lib/haptics';
import { CLIP_SEC, soundingUris } from '@/testing/expoVideo';
import { launchIntoFeed, pass, press, swipeTo } from '@/testing/launchApp';
import { dayOf, MONDAY } from '@/testing/samples';

const sheet = () => screen.queryByText('Today’s seder is done');

/** Sunday was learned, and Monday's goal is met ten seconds into the first clip. */
async function meetGoalMidClip() {
  await launchIntoFeed({ snapshot: { dayTotals: [dayOf('2027-01-10', 600), dayOf(MONDAY, 590)] } });
  await pass(12);
}

it('is felt and announced at the moment the goal is met', async () => {
  const metGoal = jest.spyOn(haptics, 'metGoal');

  await meetGoalMidClip();

  expect(metGoal).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('You met today’s goal.');
});

it('never opens its sheet over the rabbi', async () => {
  await meetGoalMidClip();

  expect(sheet()).toBeNull();
});

it('shows the new streak when the clip ends', async () => {
  await meetGoalMidClip();

  await pass(CLIP_SEC);

  expect(screen.getByText('10 minutes of Torah. Your streak is 2 days.')).toBeOnTheScreen();
});

it('holds the next clip while its sheet is open after a swipe', async () => {
  await meetGoalMidClip();

  await swipeTo(1);

  expect(sheet()).toBeOnTheScreen();
  expect(soundingUris()).toEqual([]);
});

it('opens its sheet once a day', async () => {
  await meetGoalMidClip();
  await swipeTo(1);
  await press('Keep learning');

  await swipeTo(2);

  expect(sheet()).toBeNull();
});
