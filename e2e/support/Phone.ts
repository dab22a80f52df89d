import { expect, type Browser, type CDPSession, type Locator, type Page } from '@playwright/test';

export const ADDRESS = 'learner@example.com';
const SCREEN = { width: 390, height: 844 };
/** On the video, clear of every control. */
const ON_VIDEO = { x: 50, y: 300 };

type Name = string | RegExp;
type Point = typeof ON_VIDEO;
type Backend = { port: number; mailbox: Map<string, string> };

/** One phone: the preview in a browser context of its own, worked by touch. */
export class Phone {
  readonly pager: Locator;
  readonly clip: Locator;
  readonly spokenWord: Locator;

  static async open(browser: Browser, backend: Backend) {
    const context = await browser.newContext({
      viewport: SCREEN,
      isMobile: true,
      hasTouch: true,
      timezoneId: 'UTC',
    });
    const page = await context.newPage();
    // Noted in the page itself, so that a slow test runner cannot read it late.
    await page.addInitScript(`addEventListener('playing', ({ target }) => {
      target.dataset.startSec = target.currentTime;
    }, { capture: true })`);
    return new Phone(page, await context.newCDPSession(page), backend);
  }

  constructor(
    readonly page: Page,
    readonly devTools: CDPSession,
    readonly backend: Backend,
  ) {
    const inFront = page.locator(':not([aria-hidden=true] *)');
    this.pager = page.getByTestId('pager').and(inFront);
    this.clip = page.getByTestId('current-clip').and(inFront);
    this.spokenWord = this.clip.getByTestId('spoken-word');
  }

  launch(options = {}) {
    const query = new URLSearchParams({ apiPort: `${this.backend.port}`, ...options });
    return this.page.goto(`${process.env.PREVIEW_URL}/?${query}`);
  }

  button(name: Name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  heading(name: Name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  text(text: Name) {
    return this.page.getByText(text).filter({ visible: true });
  }

  tap(name: Name) {
    return this.click(this.button(name));
  }

  /** Brings a clip's controls back first, if they have faded. */
  async click(control: Locator) {
    const cover = this.button('Show controls').first();
    await this.page.addLocatorHandler(cover, () => cover.dispatchEvent('click'));
    await control.click();
    await this.page.removeLocatorHandler(cover);
  }

  openTab(name: Name) {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  async goBack(screens = 1) {
    for (let count = 0; count < screens; count += 1) await this.tap('Back');
  }

  async signIn(options = {}) {
    await this.launch(options);
    await this.tap('Continue with email');
    await this.page.getByLabel('Email address').fill(ADDRESS);
    await this.tap('Send code');
    await this.heading('Check your email').waitFor();
    await this.page.getByLabel('6-digit code').fill(this.backend.mailbox.get(ADDRESS) ?? '');
    await this.heading('Check your email').waitFor({ state: 'detached' });
  }

  async touch(type: 'touchStart' | 'touchMove' | 'touchEnd', point?: Point) {
    await this.devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: point ? [point] : [],
    });
  }

  async drag(from: Point, distance: number, holdMs = 0) {
    await this.touch('touchStart', from);
    await this.page.waitForTimeout(holdMs);
    for (let step = 1; step <= 10; step += 1) {
      await this.touch('touchMove', { x: from.x, y: from.y + (distance * step) / 10 });
    }
    // The finger rests before it lifts, or the drag would fling at the machine's own speed.
    await this.page.waitForTimeout(150);
    await this.touch('touchEnd');
  }

  async dragRow(title: string, distance: number) {
    const handle = await this.button(`Reorder ${title}`).evaluate((element) =>
      element.getBoundingClientRect(),
    );
    await this.drag(
      { x: handle.x + handle.width / 2, y: handle.y + handle.height / 2 },
      distance,
      400,
    );
  }

  /** Swipes up, and waits for the next page to settle. */
  async swipe() {
    const pager = await this.pager.evaluateHandle((list) => list);
    const pageNumber = () => pager.evaluate((list) => list.scrollTop / list.clientHeight);
    const before = await pageNumber();
    await this.drag({ x: ON_VIDEO.x, y: 560 }, -500);
    await expect.poll(pageNumber, { intervals: [30] }).toBeCloseTo(before + 1);
  }

  async tapVideo(times = 1) {
    const touches = Array.from({ length: times }, () => [
      this.touch('touchStart', ON_VIDEO),
      this.touch('touchEnd'),
    ]);
    await Promise.all(touches.flat());
  }

  clipTitle() {
    return this.clip.getByRole('heading').innerText();
  }

  /** The clips in the list on screen. */
  clipRows() {
    return this.button(/ · \d:\d\d/);
  }

  /** Every video that is playing. */
  playing() {
    return this.page.locator('video').evaluateAll((videos: HTMLVideoElement[]) =>
      videos
        .filter((video) => !video.paused)
        .map(({ src, currentTime, dataset }) => ({
          src,
          currentTime,
          startSec: Number(dataset.startSec),
        })),
    );
  }

  /** Waits until the picture is moving, and returns that video. */
  async expectPlaying() {
    let playing = await this.playing();
    await expect
      .poll(async () => (playing = await this.playing()), { intervals: [50] })
      .toHaveLength(1);
    await this.watchUntil(playing[0]?.currentTime ?? 0);
    return (await this.playing())[0];
  }

  async watchUntil(seconds: number) {
    await expect
      .poll(async () => (await this.playing())[0]?.currentTime, {
        intervals: [100],
        timeout: 70_000,
      })
      .toBeGreaterThan(seconds);
  }

  turnOnCaptions() {
    return this.click(this.page.getByRole('switch', { name: 'Captions' }));
  }

  /** The next word to turn gold, and where the video is at that moment. */
  nextSpokenWord() {
    return this.clip.evaluate(async (clip) => {
      const before = clip.querySelector('[data-testid=spoken-word]');
      let word = before;
      while (!word || word === before) {
        await new Promise(requestAnimationFrame);
        word = clip.querySelector('[data-testid=spoken-word]');
      }
      const positionMs = Number(clip.querySelector('video')?.currentTime) * 1000;
      return { text: word.textContent.trim(), positionMs };
    });
  }

  async playFromTranscript(cue: { text: string }) {
    await this.tap('Transcript');
    await this.page.getByRole('button', { name: cue.text }).click();
    await this.expectPlaying();
  }

  async search(tab: string, text: string) {
    await this.tap('Search');
    await this.page.getByRole('searchbox').fill(text);
    await this.openTab(tab);
  }

  /** Plays a clip from its rabbi's profile. */
  async playFromProfile(rabbi: string, title: string) {
    await this.search('Rabbis', rabbi);
    await this.tap(new RegExp(`^${rabbi}`));
    await this.tap(new RegExp(`^${title}`));
    await this.expectPlaying();
  }
}
