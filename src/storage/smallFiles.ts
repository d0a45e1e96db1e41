import * as v from 'valibot';

import { type Entitlement, PRODUCT_IDS } from '@/domain/access';
import { LANGUAGES } from '@/domain/language';
import { type Settings, type WatchSetup, WEEKLY_GOAL_RANGE } from '@/domain/settings';
import { USAGE_NAMES, type UsageEvent } from '@/domain/usage';

import { CourseIdSchema, Id, WallMs, wholeNumber } from './copySchema';
import type { RecordFile, Shelf } from './shelf';

export const WeightKg = v.pipe(v.number(), v.minValue(10), v.maxValue(500));

export const WatchSetupSchema: v.GenericSchema<unknown, WatchSetup> = v.object({
  courseId: v.nullable(CourseIdSchema),
  language: v.picklist(LANGUAGES),
  vibrationOn: v.boolean(),
  weightKg: v.nullable(WeightKg),
  accessEnd: v.nullable(WallMs),
});

/** One record a setting, so that a damaged one costs no other. */
export function openSettingsFile(shelf: Shelf): RecordFile<Partial<Settings>> {
  const settings = v.strictObject({
    voiceLang: v.picklist(['auto', ...LANGUAGES]),
    musicOn: v.boolean(),
    musicVolume: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
    vibrationOn: v.boolean(),
    weeklyGoalDays: wholeNumber(WEEKLY_GOAL_RANGE.min, WEEKLY_GOAL_RANGE.max),
    shareUsage: v.boolean(),
    acceptedNoticeAt: v.nullable(WallMs),
    lastCourseId: v.nullable(CourseIdSchema),
  }) satisfies v.GenericSchema<unknown, Settings>;
  return shelf.open('settings', v.partial(settings));
}

export function openEntitlementFile(shelf: Shelf): RecordFile<Entitlement> {
  const ownership = v.object({ productId: v.picklist(PRODUCT_IDS), expiresAt: v.nullable(v.number()) });
  return shelf.open('entitlement', v.object({ ownership: v.nullable(ownership), checkedAt: WallMs }));
}

export function openUsageFile(shelf: Shelf): RecordFile<UsageEvent> {
  const event = {
    id: Id,
    name: v.picklist(USAGE_NAMES),
    count: v.number(),
    at: WallMs,
    appVersion: v.string(),
  };
  return shelf.open('usage', v.object(event));
}

export function openWatchSetupFile(shelf: Shelf): RecordFile<WatchSetup> {
  return shelf.open('watchSetup', WatchSetupSchema);
}
