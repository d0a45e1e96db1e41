import { languageOfLocale } from '@/domain/language';
import { minutesAndSeconds } from '@/localization/figures';

import type { StoreMode } from '../standIns/billing';
import type { HealthMode } from '../standIns/health';
import { flaky, STEADY } from '../standIns/link';
import type { SinkMode } from '../standIns/usage';

import { createFrames } from './frames';
import type { Conditions } from './protocol';
import { createSurroundings } from './surroundings';

const WORST_DELAY_MS = 3000;

const surroundings = createSurroundings(showRecords);
const { health, store, usage, link, conditions } = surroundings;
const frames = createFrames(surroundings);

function control(id: string): HTMLInputElement {
  const element = document.querySelector<HTMLInputElement>(`#${id}`);
  if (!element) throw new Error(`The page has no #${id}`);
  return element;
}

function list(id: string, testId: string, lines: string[]): void {
  const items = lines.map((textContent) => {
    const item = Object.assign(document.createElement('li'), { textContent });
    item.dataset.testid = testId;
    return item;
  });
  control(id).replaceChildren(...items.reverse());
}

function showRecords(): void {
  const entries = health.records.entries.map(({ type, durationSec, kcal, writer }) => {
    const kind = type === 'mixedCardio' ? 'Mixed cardio' : 'Functional strength';
    return `${kind} · ${minutesAndSeconds(durationSec)} · ${Math.round(kcal)} kcal · by the ${writer}`;
  });
  list('health-entries', 'health-entry', entries);
  list(
    'usage-events',
    'usage-event',
    usage.received.map(({ name, count }) => `${name} × ${count}`),
  );
}

function change(changes: Partial<Conditions>): void {
  Object.assign(conditions, changes);
  surroundings.remember();
  frames.tell((app) => app.conditionsChanged(conditions));
}

const ON_CHANGE: Record<string, (input: HTMLInputElement) => void> = {
  'in-range': ({ checked }) => link.setInRange(checked),
  flaky: ({ checked }) => (link.delays = checked ? flaky(Math.random, WORST_DELAY_MS) : STEADY),
  speed: ({ value }) => change({ speed: Number(value), speedSetAt: Date.now() }),
  health: ({ value }) => (health.mode = value as HealthMode),
  store: ({ value }) => store.setMode(value as StoreMode),
  sink: ({ value }) => (usage.mode = value as SinkMode),
  language: ({ value }) => change({ localeTag: value }),
  face: ({ value }) => (control('watch').dataset.face = value),
};

const ON_CLICK: Record<string, () => void> = {
  'kill-phone': () => frames.launch('phone'),
  'kill-watch': () => frames.launch('watch'),
  reinstall: () => frames.launch('phone', 'wipe'),
  sample: () => frames.launch('phone', 'addSampleHistory'),
  'next-day': () => change({ daysAhead: conditions.daysAhead + 1 }),
  call: () => frames.tell((app) => app.incomingCall()),
};

for (const [id, handle] of Object.entries(ON_CHANGE))
  control(id).addEventListener('change', () => handle(control(id)));
for (const [id, handle] of Object.entries(ON_CLICK)) control(id).addEventListener('click', handle);
control('language').value = languageOfLocale(conditions.localeTag);
showRecords();
frames.launch('phone');
frames.launch('watch');
