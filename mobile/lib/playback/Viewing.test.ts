import { Viewing } from './Viewing';

const TICK_SEC = 0.25;

function startViewing({ durationSec = 60, at = '2027-01-11T12:00:00Z' } = {}) {
  let nowSec = Date.parse(at) / 1000;
  let positionSec = 0;
  const clock = {
    steadySec: () => nowSec,
    now: () => new Date(nowSec * 1000),
    dateAt: (instant) => instant.toISOString().slice(0, 10),
  };
  const [events, drafts] = [[], []];
  const log = {
    newId: () => `event ${events.length}`,
    saveDraft: (draft) => drafts.push(draft),
    finish: (event) => events.push(event),
  };
  const viewing = new Viewing({ id: 'clip', durationSec }, clock, log);

  function tickFor(seconds, { speed, isPlaying }) {
    viewing.observe({ positionSec, isPlaying });
    for (let passed = 0; passed < seconds; passed += TICK_SEC) {
      nowSec += TICK_SEC;
      positionSec += TICK_SEC * speed;
      viewing.observe({ positionSec, isPlaying });
    }
  }

  return {
    drafts,
    play: (seconds) => tickFor(seconds, { speed: 1, isPlaying: true }),
    pause: (seconds) => tickFor(seconds, { speed: 0, isPlaying: false }),
    stall: (seconds) => tickFor(seconds, { speed: 0, isPlaying: true }),
    seek: (seconds) => (positionSec = seconds),
    replay() {
      viewing.startOver();
      positionSec = 0;
    },
    flush() {
      viewing.flush();
      return events;
    },
    swipe() {
      viewing.endBySwipe();
      return events;
    },
  };
}

describe('seconds', () => {
  it('are not added by a pause of eight hours', () => {
    const viewing = startViewing({ durationSec: 200 });

    viewing.play(60);
    viewing.pause(8 * 3600);
    viewing.play(60);

    expect(viewing.flush()).toMatchObject([{ watchedSec: 120 }]);
  });

  it('are not added by a stall', () => {
    const viewing = startViewing();

    viewing.play(10);
    viewing.stall(30);
    viewing.play(10);

    expect(viewing.flush()).toMatchObject([{ watchedSec: 20 }]);
  });

  it('are not added by a seek, even after a stall', () => {
    const viewing = startViewing();

    viewing.play(5);
    viewing.stall(60);
    viewing.seek(40);
    viewing.play(5);

    expect(viewing.flush()).toMatchObject([{ watchedSec: 10 }]);
  });

  it('keep their fractions from one event to the next', () => {
    const viewing = startViewing();

    viewing.play(2.5);
    viewing.flush();
    viewing.play(2.5);

    expect(viewing.flush()).toMatchObject([{ watchedSec: 2 }, { watchedSec: 3 }]);
  });

  it('reach the draft one by one', () => {
    const viewing = startViewing();

    viewing.play(3);

    expect(viewing.drafts.map((draft) => draft.watchedSec)).toEqual([1, 2, 3]);
  });
});

describe('completion', () => {
  it.each([
    [53.75, false],
    [54, true],
  ])('after %d of 60 seconds is %s', (seconds, completed) => {
    const viewing = startViewing();

    viewing.play(seconds);

    expect(viewing.flush()).toMatchObject([{ completed }]);
  });

  it('is not earned by seeking to the end', () => {
    const viewing = startViewing();

    viewing.play(2);
    viewing.seek(58);
    viewing.play(2);

    expect(viewing.flush()).toMatchObject([{ completed: false }]);
  });

  it('is not earned by playing the first half twice', () => {
    const viewing = startViewing();

    viewing.play(30);
    viewing.seek(0);
    viewing.play(30);

    expect(viewing.flush()).toMatchObject([{ watchedSec: 60, completed: false }]);
  });

  it('is earned again by a replay', () => {
    const viewing = startViewing();

    viewing.play(60);
    viewing.replay();
    viewing.play(60);

    expect(viewing.flush()).toMatchObject([{ completed: true }, { completed: true }]);
  });
});

describe('midnight', () => {
  it('splits a viewing in two, and the completion goes where 90% was crossed', () => {
    const viewing = startViewing({ durationSec: 120, at: '2027-01-11T23:59:00Z' });

    viewing.play(120);

    expect(viewing.flush()).toMatchObject([
      { localDate: '2027-01-11', watchedSec: 60, completed: false },
      { localDate: '2027-01-12', watchedSec: 60, completed: true },
    ]);
  });

  it('gives the new day every second played after a pause across it', () => {
    const viewing = startViewing({ at: '2027-01-11T23:59:00Z' });

    viewing.play(10);
    viewing.pause(600);
    viewing.play(10);

    expect(viewing.flush()).toMatchObject([
      { localDate: '2027-01-11', watchedSec: 10 },
      { localDate: '2027-01-12', watchedSec: 10 },
    ]);
  });

  it('does not make a skip of a swipe just after it', () => {
    const viewing = startViewing({ at: '2027-01-11T23:59:57Z' });

    viewing.play(6);

    expect(viewing.swipe()).toMatchObject([{ skipped: false }, { skipped: false }]);
  });
});

describe('a skip', () => {
  it.each([
    [0, true],
    [4, true],
    [5, false],
  ])('for a swipe after %d seconds is %s', (seconds, skipped) => {
    const viewing = startViewing();

    viewing.play(seconds);

    expect(viewing.swipe()).toMatchObject([{ watchedSec: seconds, skipped }]);
  });

  it('is not made by leaving the screen', () => {
    const viewing = startViewing();

    viewing.play(2);

    expect(viewing.flush()).toMatchObject([{ skipped: false }]);
  });
});
