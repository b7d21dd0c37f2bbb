import { z } from 'zod';

export const STANDARD_BEAT_RATES = [18000, 19800, 21600, 25200, 28800, 36000] as const;
export const BEAT_RATE = { min: 3600, max: 72000, usual: 28800 } as const;
export const LIFT_ANGLE = { min: 10, max: 90, usual: 52 } as const;
export const MAX_PHOTOS = 10;
export const MAX_LINE_LENGTH = 200;
export const MAX_NOTE_LENGTH = 10_000;

/** Where a watch can lie still on a bench. */
export const BENCH_POSITIONS = [
  'dialUp',
  'dialDown',
  'crownUp',
  'crownDown',
  'crownLeft',
  'crownRight',
] as const;
export const POSITIONS = [...BENCH_POSITIONS, 'wrist', 'unknown'] as const;
export const SERVICE_KINDS = ['service', 'repair', 'regulation', 'other'] as const;

export type Position = (typeof POSITIONS)[number];
export type ServiceKind = (typeof SERVICE_KINDS)[number];

/** What can be wrong with a field. Each is the message of a failed check, and a key under `problems` in the translations. */
export type FieldProblem =
  | 'required'
  | 'lineTooLong'
  | 'noteTooLong'
  | 'notANumber'
  | 'ambiguousNumber'
  | 'beatRateRange'
  | 'liftAngleRange'
  | 'notAnAmount'
  | 'notACurrency'
  | 'notADate'
  | 'futureDate'
  | 'hourRange'
  | 'minuteRange'
  | 'offsetRange';

const problem = (name: FieldProblem) => name;

export const recordId = z.guid();
const instant = z.iso.datetime({ offset: true });
const position = z.enum(POSITIONS);

/** The rules for single fields, shared by forms, import, sync and backup. */
export const fields = {
  line: z.string().max(MAX_LINE_LENGTH, problem('lineTooLong')),
  note: z.string().max(MAX_NOTE_LENGTH, problem('noteTooLong')),
  /** A calendar day, `YYYY-MM-DD`, that is the same day in every time zone. */
  day: z.iso.date(problem('notADate')),
  /** Money is decimal text, so that it stays exact. */
  amount: z.string().regex(/^\d{1,12}(\.\d{1,3})?$/, problem('notAnAmount')),
  currency: z.string().regex(/^[A-Z]{3}$/, problem('notACurrency')),
  beatRate: z
    .int(problem('beatRateRange'))
    .min(BEAT_RATE.min, problem('beatRateRange'))
    .max(BEAT_RATE.max, problem('beatRateRange')),
  liftAngle: z
    .number()
    .min(LIFT_ANGLE.min, problem('liftAngleRange'))
    .max(LIFT_ANGLE.max, problem('liftAngleRange')),
};

export const shapes = {
  watch: z.object({
    name: fields.line.min(1, problem('required')),
    brand: fields.line.nullish(),
    model: fields.line.nullish(),
    reference: fields.line.nullish(),
    serial: fields.line.nullish(),
    movement: fields.line.nullish(),
    beatRateBph: fields.beatRate,
    liftAngleDeg: fields.liftAngle,
    purchaseDate: fields.day.nullish(),
    price: fields.amount.nullish(),
    currency: fields.currency.nullish(),
    notes: fields.note.nullish(),
    createdAt: instant,
  }),
  photo: z.object({
    watchId: recordId,
    addedAt: instant,
    remoteKey: z.string().nullish(),
  }),
  session: z.object({
    watchId: recordId,
    startedAt: instant,
    endedAt: instant.nullish(),
    status: z.enum(['active', 'closed']),
    /** The time zone that the dial is set to, fixed by the session's first reading. */
    dialUtcOffsetMin: z.int().nullish(),
  }),
  manualReading: z.object({
    watchId: recordId,
    sessionId: recordId,
    takenAt: instant,
    watchDisplayed: instant,
    offsetSec: z.number(),
    referenceSource: z.enum(['network', 'deviceClock']),
    referenceUncertaintyMs: z.int().min(0),
    /** Where the watch has been since the reading before. */
    position,
    worn: z.boolean(),
    note: fields.note.nullish(),
  }),
  timegrapherResult: z.object({
    watchId: recordId,
    measuredAt: instant,
    /** Includes `clockCorrectionSecPerDay`. */
    rateSecPerDay: z.number(),
    rateUncertaintySecPerDay: z.number().nullish(),
    beatErrorMs: z.number().nullish(),
    amplitudeDeg: z.number().nullish(),
    beatRateBph: z.int(),
    liftAngleDeg: z.number(),
    /** Null when the device was not calibrated. */
    clockCorrectionSecPerDay: z.number().nullish(),
    position,
    quality: z.enum(['good', 'weak']),
    durationSec: z.int(),
  }),
  coachRun: z.object({
    watchId: recordId,
    startedAt: instant,
    completedAt: instant.nullish(),
    steps: z.array(z.object({ position, rateSecPerDay: z.number() })),
    adviceSign: z.literal([-1, 0, 1]),
  }),
  /** One for each completed coach run. It belongs to no watch, so deleting the watch does not give the run back. */
  coachUse: z.object({ completedAt: instant }),
  wearEntry: z.object({
    watchId: recordId,
    date: fields.day,
    note: fields.note.nullish(),
  }),
  serviceEntry: z.object({
    watchId: recordId,
    date: fields.day,
    provider: fields.line.nullish(),
    cost: fields.amount.nullish(),
    currency: fields.currency.nullish(),
    kind: z.enum(SERVICE_KINDS),
    notes: fields.note.nullish(),
  }),
};

export type RecordType = keyof typeof shapes;
export const RECORD_TYPES = Object.keys(shapes) as RecordType[];
export const isRecordType = (type: string): type is RecordType => (RECORD_TYPES as string[]).includes(type);

/** A record's own fields. */
export type Data<T extends RecordType> = z.infer<(typeof shapes)[T]>;
/** A record as queries return it. */
export type Saved<T extends RecordType> = Data<T> & { id: string; updatedAt: string };

export type Watch = Saved<'watch'>;
export type Photo = Saved<'photo'>;
export type Session = Saved<'session'>;
export type ManualReading = Saved<'manualReading'>;
export type TimegrapherResult = Saved<'timegrapherResult'>;
export type CoachRun = Saved<'coachRun'>;
export type WearEntry = Saved<'wearEntry'>;
export type ServiceEntry = Saved<'serviceEntry'>;

/**
 * One version of a record, as it is stored, synced and backed up. A newer app may have written
 * a type or fields that this one does not know. A tombstone has empty data.
 */
export interface RecordVersion {
  type: string;
  id: string;
  updatedAt: string;
  deleted: boolean;
  data: Record<string, unknown>;
}

/** Whether this app can show the version: it is live, of a known type, and has that type's shape. */
export function isReadable({ type, id, deleted, data }: RecordVersion): boolean {
  return (
    !deleted && isRecordType(type) && recordId.safeParse(id).success && shapes[type].safeParse(data).success
  );
}
