import { AccessibilityInfo, TextInput } from 'react-native';

const WIDEST_PHONE = 430;

const STYLES = `
  /* In a wider window the app is a column, and the transform keeps its dialogs inside. */
  html { background: black; }
  body { max-width: ${WIDEST_PHONE}px; margin: 0 auto !important; transform: scale(1); }
  /* However hard the flick, a phone turns one page. */
  [data-testid='pager'] * { scroll-snap-stop: always; }
  /* A drag from the handle would otherwise scroll its list. */
  [data-testid='drag-handle'] { touch-action: none !important; }
  /* A double-click would otherwise select the picture. */
  #root { user-select: none; }
  /* Fields draw their own focus. */
  input { outline: none; }
`;

/** Makes a browser behave as a phone does, where the app would otherwise trip on the difference. */
export function mendBrowser(): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: STYLES }));

  // The app takes the column for the whole screen.
  Object.defineProperty(visualViewport, 'width', { get: () => document.body.clientWidth });
  visualViewport?.dispatchEvent(new Event('resize'));

  // A text field in a sheet asks for the focused input by a name that only phones have.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  // Only a phone can be told where its screen reader's focus should go.
  AccessibilityInfo.sendAccessibilityEvent = () => {};

  // A browser would scroll the page to reach a field that is still sliding in with its sheet.
  HTMLInputElement.prototype.focus = function () {
    HTMLElement.prototype.focus.call(this, { preventScroll: true });
  };

  loadVideoAsPhonesDo();
  playWithoutFirstTap();
}

function loadVideoAsPhonesDo(): void {
  // expo-video sets `src` as it loads a clip and again as it renders, which would restart the clip.
  const { setAttribute } = Element.prototype;
  HTMLVideoElement.prototype.setAttribute = function (name, value) {
    if (this.getAttribute(name) !== value) setAttribute.call(this, name, value);
  };

  // A video that has left the page reports its pause late, which would stop its player's next one.
  const { pause } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.pause = function () {
    if (!this.isConnected) this.onpause = null;
    pause.call(this);
  };

  // A phone's player reports "loading" for each new clip. Here it would keep the last clip's status.
  const reportLoading = ({ target }: Event): unknown => target?.dispatchEvent(new Event('waiting'));
  document.addEventListener('loadstart', reportLoading, { capture: true });
}

/** A browser refuses sound until the page is tapped, so video starts muted until then. */
function playWithoutFirstTap(): void {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    this.muted = !navigator.userActivation.hasBeenActive;
    // A pause or a failed load rejects this promise too, and the app hears of both by events.
    return play.call(this).catch(() => {});
  };

  const unmute = (): void =>
    document.querySelectorAll('video').forEach((video) => (video.muted = false));
  addEventListener('click', unmute, { once: true, capture: true });
}
