import { AppState } from 'react-native';

const CHECK_EVERY_MS = 5000;

/** Neither system reports every change of the link, so look now, when the app comes or goes, and in between. */
export function keepChecking(check: () => void): void {
  check();
  setInterval(check, CHECK_EVERY_MS);
  AppState.addEventListener('change', check);
}
