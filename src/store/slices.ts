import { combineSlices, createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Entitlement } from '@/domain/access';
import type { Day } from '@/domain/day';
import type { Language } from '@/domain/language';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { enqueue, type UsageEvent } from '@/domain/usage';
import type { Result } from '@/domain/workout/copy';
import type { Snapshot } from '@/runtime/snapshot';

/** The time to the minute, and how the device writes it. */
type Moment = { wallMs: number; today: Day; hour: number; language: Language; uses24Hours: boolean };

const BEFORE_LAUNCH: Moment = { wallMs: 0, today: 0, hour: 0, language: 'en', uses24Hours: true };

/** What is stored has been read. */
export const launched = createAction('app/launched');
export const foregrounded = createAction('app/foregrounded');
/** Comes just before the state in which the workout is gone. */
export const workoutFinished = createAction<Result['kind']>('workouts/finished');

const NO_WORKOUTS: Snapshot = {
  workout: null,
  watchStart: null,
  sessions: [],
  digests: [],
  reach: 'unpaired',
  healthAccess: null,
  weightKg: null,
  troubles: [],
};

/** A read-only picture of the runtime, which owns the workouts. */
const workouts = createSlice({
  name: 'workouts',
  initialState: NO_WORKOUTS,
  reducers: { workoutsChanged: (_, { payload }: PayloadAction<Snapshot>) => payload },
});

const settings = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsLoaded: (_, { payload }: PayloadAction<Settings>) => payload,
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
  },
});

const entitlement = createSlice({
  name: 'entitlement',
  initialState: null as Entitlement | null,
  reducers: {
    entitlementLoaded: (_, { payload }: PayloadAction<Entitlement | null>) => payload,
    storeAnswered: (_, { payload }: PayloadAction<Entitlement>) => payload,
  },
});

const usage = createSlice({
  name: 'usage',
  initialState: [] as readonly UsageEvent[],
  reducers: {
    usageLoaded: (_, { payload }: PayloadAction<readonly UsageEvent[]>) => payload,
    usageQueued: (state, { payload }: PayloadAction<UsageEvent>) => enqueue(state, payload),
    usageSent: (state, { payload }: PayloadAction<string[]>) =>
      state.filter(({ id }) => !payload.includes(id)),
    usageCleared: () => [],
  },
});

const moment = createSlice({
  name: 'moment',
  initialState: BEFORE_LAUNCH,
  reducers: {
    momentChanged: (state, { payload }: PayloadAction<Partial<Moment>>) => ({ ...state, ...payload }),
  },
});

const player = createSlice({
  name: 'player',
  initialState: { isOpen: false, inFront: true, muted: false, unspoken: false },
  reducers: {
    playerChanged: (state, { payload }: PayloadAction<Partial<typeof state>>) => ({ ...state, ...payload }),
  },
});

export const rootReducer = combineSlices(workouts, settings, entitlement, usage, moment, player);
export type PhoneState = ReturnType<typeof rootReducer>;

export const { workoutsChanged } = workouts.actions;
export const { settingsLoaded, settingsChanged } = settings.actions;
export const { entitlementLoaded, storeAnswered } = entitlement.actions;
export const { usageLoaded, usageQueued, usageSent, usageCleared } = usage.actions;
export const { momentChanged } = moment.actions;
export const { playerChanged } = player.actions;
