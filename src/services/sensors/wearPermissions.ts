import { AppState, Platform } from 'react-native';

import { wearWorkout } from '@/modules/wear-workout/wearWorkout';

const CALORIES = 'android.permission.ACTIVITY_RECOGNITION';
const NOTIFICATIONS = 'android.permission.POST_NOTIFICATIONS';

const apiLevel = (): number => Number(Platform.Version);
const heartRatePermission = (): string =>
  apiLevel() >= 36 ? 'android.permission.health.READ_HEART_RATE' : 'android.permission.BODY_SENSORS';

async function hasStatus(permission: string, wanted: 'granted' | 'undetermined'): Promise<boolean> {
  return (await wearWorkout.getPermission(permission)).status === wanted;
}

function inFront(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState === 'active') return resolve();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

export async function allowedSensors(): Promise<{ heartRate: boolean; calories: boolean }> {
  const [heartRate, calories] = await Promise.all([
    hasStatus(heartRatePermission(), 'granted'),
    hasStatus(CALORIES, 'granted'),
  ]);
  return { heartRate, calories };
}

export async function askForSensorsOnce(): Promise<void> {
  const unasked: string[] = [];
  for (const permission of [heartRatePermission(), CALORIES, ...(apiLevel() >= 33 ? [NOTIFICATIONS] : [])]) {
    if (await hasStatus(permission, 'undetermined')) unasked.push(permission);
  }
  if (unasked.length === 0) return;
  // The phone's Start can arrive before the screen is up, and a prompt with no screen counts as refused.
  await inFront();
  await wearWorkout.askPermissions(unasked);
}
