import type { LinkTransport } from '@/runtime/ports';
import type { Billing } from '@/services/billing/billing';
import type { HealthStore } from '@/services/health/healthStore';

import type { AppleLinkDouble } from './appleLink';
import type { AppStoreDouble } from './appStore';
import type { HealthConnectDouble } from './healthConnect';
import type { HealthKitDouble } from './healthKit';
import { loadOver } from './loadOver';
import type { PlayBillingDouble } from './playBilling';
import { ReactNativeDouble } from './reactNative';
import type { WearDevice } from './wearLink';
import type { WearWorkoutDouble } from './wearWorkout';

export async function iosHealth(
  kit: HealthKitDouble,
  system = new ReactNativeDouble(),
): Promise<HealthStore> {
  const doubles = { 'react-native': system.exports, '@kingstinct/react-native-healthkit': kit.exports };
  return (await loadOver(doubles, () => import('@/services/health/deviceHealth.ios'))).createDeviceHealth();
}

export async function androidHealth(
  connect: HealthConnectDouble,
  system = new ReactNativeDouble(),
  disk = new Map<string, string>(),
): Promise<HealthStore> {
  connect.initialized = false;
  const storage = {
    getItem: async (key: string): Promise<string | null> => disk.get(key) ?? null,
    setItem: async (key: string, value: string): Promise<void> => void disk.set(key, value),
  };
  const doubles = {
    'react-native': system.exports,
    'react-native-health-connect': connect.exports,
    '@react-native-async-storage/async-storage': { default: storage },
  };
  return (
    await loadOver(doubles, () => import('@/services/health/deviceHealth.android'))
  ).createDeviceHealth();
}

export async function iosBilling(store: AppStoreDouble, system = new ReactNativeDouble()): Promise<Billing> {
  const doubles = {
    'react-native': system.exports,
    '@/modules/app-store/appStore': { appStore: store.module },
  };
  return (
    await loadOver(doubles, () => import('@/services/billing/deviceBilling.ios'))
  ).createDeviceBilling();
}

export async function androidBilling(
  play: PlayBillingDouble,
  system = new ReactNativeDouble(),
): Promise<Billing> {
  const doubles = {
    'react-native': system.exports,
    '@/modules/play-billing/playBilling': { playBilling: play.module },
  };
  return (
    await loadOver(doubles, () => import('@/services/billing/deviceBilling.android'))
  ).createDeviceBilling();
}

export async function iosTransport(session: AppleLinkDouble, kit: HealthKitDouble): Promise<LinkTransport> {
  const doubles = {
    '@/modules/apple-link/appleLink': { appleLink: session.module },
    '@kingstinct/react-native-healthkit': kit.exports,
  };
  return (
    await loadOver(doubles, () => import('@/services/link/deviceTransport.ios'))
  ).createDeviceTransport();
}

export async function androidTransport(
  device: WearDevice,
  system = new ReactNativeDouble(),
): Promise<LinkTransport> {
  const doubles = {
    'react-native': system.exports,
    '@/modules/wear-link/wearLink': { wearLink: device.launch() },
  };
  return (
    await loadOver(doubles, () => import('@/services/link/deviceTransport.android'))
  ).createDeviceTransport();
}

export function onWearOs<Adapter>(
  watch: WearWorkoutDouble,
  system: ReactNativeDouble,
  load: () => Promise<Adapter>,
): Promise<Adapter> {
  const module = { wearWorkout: watch.module };
  return loadOver({ 'react-native': system.exports, '@/modules/wear-workout/wearWorkout': module }, load);
}
