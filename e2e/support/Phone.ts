import { expect } from '@playwright/test';
import { ADDRESS } from './backend';

const SCREEN = { width: 390, height: 844 };
/** On the video, clear of every control. */
const ON_VIDEO = { x: 50, y: 300 };

/** One phone: the preview in a browser context of its own, worked by touch. */
export class Phone {
  static async open(browser, backend) {
    const context = await browser.newContext({
      viewport: SCREEN,
      isMobile: true,
      hasTouch: true,
      timezoneId: 'UTC',
    });
    const page = await context.newPage();
    return new Phone(page, await context.newCDPSession(page), backend);
  }

  constructor(page, devTools, backend) {
    Object.assign(this, { page, devTools, backend });
    this.clip = page.getByTestId('current-clip').filter({ visible: true });
    this.spokenWord = this.clip.getByTestId('spoken-word');
  }

  launch(options = {}) {
    const query = new URLSearchParams({ apiPort: this.backend.port, ...options });
    return this.page.goto(`${process.env.PREVIEW_URL}/?${query}`);
  }

  button(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  heading(name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  text(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  tap(name) {
    return this.button(name).click();
  }

  openTab(name) {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  async goBack(screens = 1) {
    for (let count = 0; count < screens; count += 1) await this.tap('Back');
  }

  async signIn(options) {
    await this.launch(options);
    await this.tap('Continue with email');
    await this.page.getByLabel('Email address').fill(ADDRESS);
    await this.tap('Send code');
    await this.heading('Check your email').waitFor();
    await this.page.getByLabel('6-digit code').fill(this.backend.mailbox.get(ADDRESS));
    await this.heading('Check your email').waitFor({ state: 'detached' });
  }

  async touch(type, point) {
    await this.devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: point ? [point] : [],
    });
  }

  async drag(from, distance, holdMs = 0) {
    await this.touch('touchStart', from);
    await this.page.waitForTimeout(holdMs);
    for (let step = 1; step <= 10; step += 1) {
      await this.touch('touchMove', { x: from.x, y: from.y + (distance * step) / 10 });
    }
    await this.touch('touchEnd');
  }

  async dragRow(title, distance) {
    const { x, y, width, height } = await this.button(`Reorder ${title}`).boundingBox();
    await this.drag({ x: x + width / 2, y: y + height / 2 }, distance, 400);
  }

  /** Swipes up, and waits for the next page to settle. */
  async swipe() {
    const pager = this.page.getByTestId('pager').filter({ visible: true });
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

  async hold(name) {
    await this.button(name).click({ delay: 700 });
    await this.page.getByRole('dialog').waitFor();
  }

  /** The clips in the list on screen. */
  clipRows() {
    return this.button(/ · \d:\d\d/);
  }

  async openCollection(name) {
    await this.openTab('My Torah');
    await this.openTab('Collections');
    await this.tap(new RegExp(`^${name}`));
  }

  /** Every video that is playing. */
  playing() {
    return this.page
      .locator('video')
      .evaluateAll((videos) =>
        videos
          .filter((video) => !video.paused)
          .map(({ src, currentTime }) => ({ src, currentTime })),
      );
  }

  /** Waits until the picture is moving, and returns where it was first seen playing. */
  async expectPlaying() {
    let first;
    await expect
      .poll(async () => ([first] = await this.playing()), { intervals: [50] })
      .toHaveLength(1);
    await expect
      .poll(async () => (await this.playing())[0]?.currentTime, { intervals: [50] })
      .toBeGreaterThan(first.currentTime);
    return first;
  }

  async watchUntil(seconds) {
    await expect
      .poll(async () => (await this.playing())[0]?.currentTime, {
        intervals: [100],
        timeout: 70_000,
      })
      .toBeGreaterThan(seconds);
  }

  turnOnCaptions() {
    return this.page.getByRole('switch', { name: 'Captions' }).click();
  }

  /** The next word to turn gold, and where the video is at that moment. */
  nextSpokenWord() {
    return this.clip.evaluate(async (clip) => {
      const spokenWord = () => clip.querySelector('[data-testid=spoken-word]');
      const before = spokenWord();
      while (!spokenWord() || spokenWord() === before) await new Promise(requestAnimationFrame);
      return {
        text: spokenWord().textContent.trim(),
        positionMs: clip.querySelector('video').currentTime * 1000,
      };
    });
  }

  async playFromTranscript(cue) {
    await this.tap('Transcript');
    await this.page.getByRole('button', { name: cue.text }).click();
    await this.expectPlaying();
  }

  async search(tab, text) {
    await this.tap('Search');
    await this.page.getByRole('searchbox').fill(text);
    await this.openTab(tab);
  }

  /** Plays a clip from its rabbi's profile. */
  async playFromProfile(rabbi, title) {
    await this.search('Rabbis', rabbi);
    await this.tap(new RegExp(`^${rabbi}`));
    await this.tap(new RegExp(`^${title}`));
    await this.expectPlaying();
  }
}
