import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The installed browser. None is ever downloaded. */
export function launchOptions() {
  const onPath = NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  const executablePath = process.env.CHROMIUM_PATH || onPath;
  if (!executablePath) throw new Error('Put chromium on the PATH, or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: ['--autoplay-policy=no-user-gesture-required', '--disable-gpu', '--disable-quic'],
  };
}
