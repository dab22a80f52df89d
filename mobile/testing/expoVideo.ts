// Stands in for expo-video, with the habits that each platform's player has and a browser hides.
import { EventEmitter } from 'node:events';
import { Platform, View } from 'react-native';

export const CLIP_SEC = 60;
const STEP_MS = 50;

export const videoPlayers = [];
export const VideoView = View;

export function createVideoPlayer() {
  const player = new FakePlayer();
  videoPlayers.push(player);
  return player;
}

export function soundingUris() {
  return videoPlayers.filter((player) => player.playing).map((player) => player.uri);
}

/**
 * A URI that holds "expired" fails, "hangs" never loads, and "slow" takes a second to go in. One
 * that is "unanswered" hangs too, and on iOS never goes in at all.
 */
class FakePlayer extends EventEmitter {
  uri = null;
  status = 'idle';
  playing = false;
  timeUpdateEventInterval = 0;
  keepScreenOnWhilePlaying = true;
  positionMs = 0;
  sinceTickMs = 0;
  timer = setInterval(() => this.step(), STEP_MS);

  get currentTime() {
    this.refuseIfReleased();
    return this.positionMs / 1000;
  }

  set currentTime(seconds) {
    this.positionMs = seconds * 1000;
    if (Platform.OS !== 'ios') return;
    this.emit('timeUpdate', { currentTime: NaN });
    this.emit('timeUpdate', { currentTime: seconds });
  }

  /** Resolves before the clip is ready, and also when it is going to fail. */
  async replaceAsync(uri) {
    this.refuseIfReleased();
    if (uri?.includes('slow')) await new Promise((resolve) => setTimeout(resolve, 1000));
    if (uri?.includes('unanswered') && Platform.OS === 'ios') await new Promise(() => {});
    Object.assign(this, { uri, positionMs: 0, isStalled: false });
    this.setStatus(uri ? 'loading' : 'idle');
  }

  play() {
    this.refuseIfReleased();
    this.wantsToPlay = true;
  }

  pause() {
    this.refuseIfReleased();
    this.wantsToPlay = false;
  }

  release() {
    this.isReleased = true;
    this.playing = false;
    clearInterval(this.timer);
  }

  refuseIfReleased() {
    if (this.isReleased) throw new Error('This player was released.');
  }

  step() {
    if (this.playing && this.wantsToPlay) this.positionMs += STEP_MS;
    if (this.uri) this.setStatus(this.statusOfUri());

    const hasEnded = this.positionMs >= CLIP_SEC * 1000;
    const isPlaying = Boolean(this.wantsToPlay) && this.status === 'readyToPlay' && !hasEnded;
    if (isPlaying !== this.playing) {
      this.playing = isPlaying;
      this.emit('playingChange', { isPlaying });
      if (hasEnded) this.emit('playToEnd');
    }
    this.tick();
  }

  tick() {
    this.sinceTickMs += STEP_MS;
    const intervalMs = this.timeUpdateEventInterval * 1000;
    if (intervalMs === 0 || this.sinceTickMs < intervalMs) return;
    this.sinceTickMs = 0;
    if (this.playing || Platform.OS === 'android') {
      this.emit('timeUpdate', { currentTime: this.currentTime });
    }
  }

  statusOfUri() {
    if (this.uri.includes('expired')) return 'error';
    return this.isStalled || /hangs|unanswered/.test(this.uri) ? 'loading' : 'readyToPlay';
  }

  setStatus(status) {
    if (status === this.status) return;
    this.status = status;
    this.emit('statusChange', { status });
  }
}
