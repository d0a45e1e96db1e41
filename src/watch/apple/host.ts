import * as v from 'valibot';

import { createSignal } from '@/runtime/signal';

import {
  type HostAnswer,
  type HostCall,
  type HostEvent,
  type HostInput,
  type HostRequest,
  InputSchema,
} from './protocol';

type Tagged = { kind: string };
type OfKind<All extends Tagged, Kind> = Extract<All, { kind: Kind }>;

/** The Swift app, as the bundle sees it. */
export type Host = {
  /** As they stood at the event that is being handled. */
  clocks: () => Omit<HostInput, 'event'>;
  on: <Kind extends HostEvent['kind']>(
    kind: Kind,
    listener: (event: OfKind<HostEvent, Kind>) => void,
  ) => void;
  tell: (call: Exclude<HostCall, { kind: 'ask' }>) => void;
  /** Rejects on any answer but the expected kind. */
  ask: <Kind extends HostAnswer['kind']>(
    request: HostRequest,
    expected: Kind,
  ) => Promise<OfKind<HostAnswer, Kind>>;
};

/** The bundle, as Swift sees it: it hands in one event, runs the pending jobs, then takes the calls. */
type Doors = { receiveInput: (json: string) => void; takeCalls: () => string };

function isKind<All extends Tagged, Kind extends string>(value: All, kind: Kind): value is OfKind<All, Kind> {
  return value.kind === kind;
}

export function connectHost(): { host: Host; doors: Doors } {
  const events = createSignal<HostEvent>();
  const calls: HostCall[] = [];
  const askers = new Map<number, (answer: HostAnswer) => void>();
  let clocks = { monotonicMs: 0, wallMs: 0, utcOffsetMinutes: 0 };
  let lastId = 0;

  const host: Host = {
    clocks: () => clocks,
    on: (kind, listener) => void events.on((event) => isKind(event, kind) && listener(event)),
    tell: (call) => void calls.push(call),
    async ask(request, expected) {
      const id = ++lastId;
      calls.push({ kind: 'ask', id, request });
      const answer = await new Promise<HostAnswer>((resolve) => askers.set(id, resolve));
      if (isKind(answer, expected)) return answer;
      throw new Error(`${request.kind} was answered with ${JSON.stringify(answer)}`);
    },
  };

  host.on('answered', ({ id, answer }) => {
    askers.get(id)?.(answer);
    askers.delete(id);
  });

  function receiveInput(json: string): void {
    const { event, ...now } = v.parse(InputSchema, JSON.parse(json));
    clocks = now;
    events.emit(event);
  }

  return { host, doors: { receiveInput, takeCalls: () => JSON.stringify(calls.splice(0)) } };
}
