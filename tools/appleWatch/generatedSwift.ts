import * as v from 'valibot';

import { type ColorName, DARK } from '@/theme/palette';
import {
  AccessSchema,
  ActivitySchema,
  AnswerSchema,
  CallSchema,
  EventSchema,
  HapticSchema,
  InputSchema,
  IntSchema,
  RequestSchema,
  SessionFactsSchema,
  SyncKeySchema,
} from '@/watch/apple/protocol';
import {
  ButtonSchema,
  FigureSchema,
  GlanceSchema,
  NoticeSchema,
  RingSchema,
  ScreenSchema,
  StatSchema,
  StatusSchema,
  WatchActionSchema,
  WatchViewSchema,
} from '@/watch/watchView';

import { block, type Schema, swiftTypes } from './swiftTypes';

/** One entry of watchFrames.json. */
export const SheetLayoutSchema = v.object({
  wide: v.boolean(),
  frames: IntSchema,
  columns: IntSchema,
  cellWidth: IntSchema,
  cellHeight: IntSchema,
  frameMs: v.number(),
  loopFrom: IntSchema,
  poster: IntSchema,
});

const NAMED: Record<string, Schema> = {
  Int: IntSchema,
  Haptic: HapticSchema,
  HealthAccess: AccessSchema,
  HostAnswer: AnswerSchema,
  HostCall: CallSchema,
  HostEvent: EventSchema,
  HostInput: InputSchema,
  HostRequest: RequestSchema,
  SessionFacts: SessionFactsSchema,
  SheetLayout: SheetLayoutSchema,
  SyncKey: SyncKeySchema,
  WatchAction: WatchActionSchema,
  WatchButton: ButtonSchema,
  WatchFigure: FigureSchema,
  WatchGlance: GlanceSchema,
  WatchNotice: NoticeSchema,
  WatchRing: RingSchema,
  WatchScreen: ScreenSchema,
  WatchStat: StatSchema,
  WatchStatus: StatusSchema,
  WatchView: WatchViewSchema,
  WorkoutActivity: ActivitySchema,
};

const COLORS: ColorName[] = [
  'accent',
  'background',
  'danger',
  'dangerTint',
  'heart',
  'hero',
  'inset',
  'onAccent',
  'onRest',
  'outline',
  'rest',
  'secondaryText',
  'soft',
  'text',
  'track',
];

function color(name: ColorName): string {
  const channels = DARK[name].match(/^#(\w\w)(\w\w)(\w\w)$/);
  if (!channels) throw new Error(`The colour ${name} is not written as #RRGGBB.`);
  const [red, green, blue] = channels.slice(1).map((hex) => (parseInt(hex, 16) / 255).toFixed(3));
  return `static let ${name} = Color(red: ${red}, green: ${green}, blue: ${blue})`;
}

function file(source: string, framework: string, declarations: string[][]): string {
  const head = [`// Written by \`npm run apple-watch\` from ${source}. Do not edit.`, `import ${framework}`];
  return `${[...head, ...declarations.map((lines) => lines.join('\n'))].join('\n\n')}\n`;
}

/** By path in the target. These are committed, so that the Swift can be read whole. */
export function generatedSwift(): Record<string, string> {
  const names = new Map(Object.entries(NAMED).map(([name, schema]) => [schema, name]));
  const types = swiftTypes(
    [
      [CallSchema, 'Decodable'],
      [InputSchema, 'Encodable'],
      [SheetLayoutSchema, 'Decodable'],
    ],
    names,
  );
  return {
    'Generated/Types.swift': file('the schemas in src/watch', 'Foundation', types),
    'Generated/Palette.swift': file('the dark palette', 'SwiftUI', [
      block('enum Palette', COLORS.map(color)),
    ]),
  };
}
