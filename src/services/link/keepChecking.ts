import { AppState } from 'react-native';

const CHECK_EVERY_MS = 5000;

/** Neither system reports every change of the link, so look now, on each return to the app, and in between. */
export function keepChecking(check: () => void): void {
  check();
  setInterval(check, CHECK_EVERY_MS);
  AppState.addEventListener('change', (state) => {
    if (state === 'active') check();
  });
}
