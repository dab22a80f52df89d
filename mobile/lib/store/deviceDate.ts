import { localDateAt, type LocalDate } from '@keva/core';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

/** The one place that reads the phone's date. */
export function deviceDate(instant = new Date()): LocalDate {
  return localDateAt(instant);
}

export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Tells the server when and where the phone is. */
export function deviceQuery(): { today: LocalDate; timezone: string } {
  return { today: deviceDate(), timezone: deviceTimeZone() };
}

/** Reports the date as each minute turns and as the app comes to the front. Returns its stop. */
export function watchDeviceDate(report: (date: LocalDate) => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function check(): void {
    report(deviceDate());
    clearTimeout(timer);
    timer = setTimeout(check, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  check();
  const appState = AppState.addEventListener('change', check);
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}
