import { courseById, type CourseEntry, FREE_COURSE } from '@/data/courses';
import { canPlay, hasFullAccess } from '@/domain/access';
import { type Language, languageOfLocale } from '@/domain/language';
import type { TapKind } from '@/domain/workout/state';
import { WATCH_TEXT, type WatchText } from '@/localization/watchText';
import { createRuntime } from '@/runtime/runtime';
import { createSignal, type Signal } from '@/runtime/signal';
import { createAlarm } from '@/runtime/timing';
import type { WatchServices } from '@/services/watchServices';

import { buttonFor } from './buttons';
import { guardDoubleTaps } from './doubleTap';
import { createExercise } from './exercise';
import { idleScreen, keptScreen, summaryScreen } from './idleScreens';
import { keepSetup } from './setup';
import type { WatchAction, WatchScreen, WatchView } from './watchView';
import { endScreen, pausedScreen, playingScreen } from './workoutScreens';

/** How often the idle screen looks whether access has lapsed. */
const IDLE_REFRESH_MS = 5000;

export type WatchCore = {
  /** Null until what is stored has been read. */
  view: () => WatchView | null;
  onView: Signal<WatchView>['on'];
  act: (action: WatchAction) => void;
};

/** Where the user has gone from a workout's own screens. */
type Detour = { kind: 'end' | 'kept' | 'summary'; id: string };

/** The watch app without its screen. It starts at once. */
export function startWatchCore(services: WatchServices): WatchCore {
  const { clock, locale, sensors } = services;
  const runtime = createRuntime('watch', services);
  const setup = keepSetup(runtime, refresh);
  const exercise = createExercise(sensors, runtime, refresh);
  const setIdleRefresh = createAlarm(clock.timeouts, refresh);
  const doubleTaps = guardDoubleTaps(clock.timeouts, refresh);
  const views = createSignal<WatchView>();
  let view: WatchView | null = null;
  let isStarted = false;
  let detour: Detour | null = null;
  let wasRunning = false;
  let lastAction: WatchAction | null = null;

  const language = (): Language => setup.current()?.language ?? languageOfLocale(locale.tag());
  const lastCourse = (): CourseEntry => courseById(setup.current()?.courseId ?? FREE_COURSE.id);

  function isPlayable(course: CourseEntry): boolean {
    const sent = setup.current();
    return canPlay(course, sent !== null && hasFullAccess(sent.accessEnd, clock.wallMs()));
  }

  function screenOf(text: WatchText): WatchScreen {
    const { workout, sessions } = runtime.snapshot();
    const finished = detour?.kind === 'summary' && sessions.find(({ id }) => id === detour?.id);
    if (finished) return summaryScreen(text, finished);
    if (!workout) return idleScreen(text, lastCourse(), isPlayable(lastCourse()));
    if (detour?.id === workout.id && detour.kind === 'end') return endScreen(text, workout);
    if (workout.running) return playingScreen(text, workout);
    return detour?.id === workout.id && detour.kind === 'kept'
      ? keptScreen(text, workout)
      : pausedScreen(text, workout);
  }

  function refresh(): void {
    if (!isStarted) return;
    const { workout, troubles } = runtime.snapshot();
    const text = WATCH_TEXT[language()];
    const isRunning = workout?.running ?? false;
    if (isRunning && !wasRunning) detour = null;
    wasRunning = isRunning;

    const isMeasured = workout?.role === 'leading' && detour?.kind !== 'kept';
    exercise.follow(isMeasured ? workout : null, workout ? text.courses[workout.courseId].title : '');

    const lacksAnswer = workout?.tapUnanswered && isRunning && lastAction !== 'dismiss';
    const notice = troubles[0] ?? (lacksAnswer ? 'noAnswer' : null);
    const next: WatchView = {
      language: language(),
      screen: screenOf(text),
      notice: notice && { text: text.words.notices[notice], dismiss: buttonFor(text, 'dismiss') },
      keepScreenOn: isRunning && (!isMeasured || exercise.isRefused()),
      deafTo: doubleTaps.deafTo(),
    };
    setIdleRefresh(workout ? null : clock.timeouts.now() + IDLE_REFRESH_MS);
    if (JSON.stringify(next) === JSON.stringify(view)) return;
    view = next;
    views.emit(view);
  }

  async function startLastCourse(): Promise<void> {
    await exercise.askAccess();
    const course = lastCourse();
    if (isPlayable(course)) runtime.act({ type: 'start', id: services.newId(), course, on: 'watch' });
  }

  function tap(kind: TapKind): void {
    const { workout } = runtime.snapshot();
    if (workout) runtime.act({ type: 'tap', id: workout.id, kind });
  }

  function pauseAndGo(kind: Detour['kind']): void {
    const { workout } = runtime.snapshot();
    detour = workout && { kind, id: workout.id };
    if (workout?.running) tap('pause');
  }

  function perform(action: WatchAction): void {
    const { workout, troubles } = runtime.snapshot();
    lastAction = action;
    switch (action) {
      case 'start':
        return void startLastCourse();
      case 'resume':
        detour = null;
        return tap('continue');
      case 'pause':
      case 'skip':
      case 'savePartial':
      case 'discard':
        return tap(action);
      case 'end':
        return pauseAndGo('end');
      case 'keepForLater':
        return pauseAndGo('kept');
      case 'takeOver':
        return workout ? runtime.act({ type: 'move', id: workout.id, to: 'watch' }) : undefined;
      case 'back':
      case 'done':
        detour = null;
        return;
      case 'dismiss':
        return troubles[0] && runtime.dismissTrouble(troubles[0]);
    }
  }

  runtime.onSnapshot(refresh);
  runtime.onClosed((id) => {
    detour = { kind: 'summary', id };
    // A second workout that is running already must not push the summary aside.
    wasRunning = true;
  });
  locale.onChange(refresh);
  void setup
    .load()
    .then(runtime.start)
    .then(() => {
      isStarted = true;
      refresh();
    });

  return {
    view: () => view,
    onView: views.on,
    act(action) {
      if (doubleTaps.admits(action)) perform(action);
      refresh();
    },
  };
}
