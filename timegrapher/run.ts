import { type Anatomy, withheld } from './anatomy';
import { Line, type Timing } from './line';
import { condense, fitRate, type Slack } from './rateFit';
import { isUnreliable, MIN_BPH } from './rates';
import { TRACE_SEC, type Track } from './track';
import type { BeatShape, BeatShapes, Figure, Measurement, TracePoint } from './types';

const MAX_EARLIER_TIMINGS = 160;
/** As shares of the period. The drop, which rules the whole beat, slides far more than the front of the beat. */
const DROP_SLACK = { drift: 0.0004, flutter: 0.0005 };
const FRONT_SLACK = { drift: 0.00006, flutter: 0.00016 };
const QUARTZ_SLACK = { drift: 0.00002, flutter: 0 };
/** An escape wheel has about this many teeth, and moves on by one each period. */
const WHEEL_TEETH = 15;
/** Across lost audio, a change this large means that the watch was adjusted or turned. */
const BEAT_ERROR_STEP_MS = 0.3;
const AMPLITUDE_STEP_DEG = 20;

function differ(a: Figure, b: Figure, by: number): boolean {
  return a.kind === 'value' && b.kind === 'value' && Math.abs(a.value - b.value) > by;
}

/** One watch in one state: the track being followed, after any earlier ones that lost audio cut short. */
export class Run {
  anatomy: Anatomy = withheld('collecting');
  private earlier: Timing[] = [];
  private earlierAnatomy: Anatomy | null = null;
  private earlierTrace: TracePoint[] = [];
  private piece = 0;
  private escapementHeard = false;

  constructor(
    public track: Track,
    private readonly quartz: boolean,
  ) {}

  get beatRateBph(): number {
    return this.track.plan.find.beatRateBph;
  }

  get hasEarlierPieces(): boolean {
    return this.piece > 0;
  }

  /** Goes on with a track whose beats are shifted against those so far. */
  continueWith(track: Track): void {
    this.earlier = this.timings();
    condense(this.earlier, MAX_EARLIER_TIMINGS);
    this.earlierTrace = this.trace();
    if (this.anatomy.landmarks) this.earlierAnatomy = this.anatomy;
    this.anatomy = withheld('collecting');
    this.piece++;
    this.track = track;
  }

  timings(): Timing[] {
    const { piece, track } = this;
    return piece === 0
      ? track.timings.slice()
      : [...this.earlier, ...track.timings.map((timing) => ({ ...timing, piece }))];
  }

  /** Whether the beat differs from what it was before the audio jumped. */
  get beatChanged(): boolean {
    const { anatomy, earlierAnatomy } = this;
    return (
      earlierAnatomy !== null &&
      (differ(anatomy.beatErrorMs, earlierAnatomy.beatErrorMs, BEAT_ERROR_STEP_MS) ||
        differ(anatomy.amplitudeDeg, earlierAnatomy.amplitudeDeg, AMPLITUDE_STEP_DEG))
    );
  }

  get slack(): Slack {
    const { frontCycles, nominalSec } = this.track.plan;
    const { drift, flutter } = this.quartz ? QUARTZ_SLACK : frontCycles === null ? DROP_SLACK : FRONT_SLACK;
    return {
      driftSec: drift * nominalSec,
      flutterSec: flutter * nominalSec,
      turnSec: WHEEL_TEETH * nominalSec,
    };
  }

  measurement(timings: Timing[]): Measurement | null {
    const fit = fitRate(timings, this.slack);
    const known = this.anatomy.landmarks ? this.anatomy : (this.earlierAnatomy ?? this.anatomy);
    this.escapementHeard ||= known.landmarks !== null;
    // At one beat a second, only the sounds of an escapement tell a watch from a quartz clock.
    const maybeQuartz = !this.quartz && this.beatRateBph < 1.05 * MIN_BPH && !this.escapementHeard;
    if (!fit || maybeQuartz) return null;
    const { beatErrorMs, amplitudeDeg } = this.quartz ? withheld('quartz') : known;
    return {
      beatRateBph: this.beatRateBph,
      rateSecPerDay: fit.rateSecPerDay,
      rateUncertaintySecPerDay: fit.uncertaintySecPerDay,
      beatErrorMs,
      amplitudeDeg,
      unreliable: isUnreliable(fit.rateSecPerDay),
    };
  }

  trace(): TracePoint[] {
    const { dots, timings, periodSec, plan } = this.track;
    const tockLateSec = this.anatomy.tockLateSec ?? plan.find.tockDelaySec - periodSec / 2;
    // A new piece is drawn on from where the last one ended, and the first from zero.
    const first = timings[0]!;
    const ended = this.earlierTrace.filter((point) => point.side === 'tick').pop();
    const slope = Line.through(timings).slope;
    const zeroSec =
      first.aheadSec - (ended ? ended.offsetMs / 1000 + slope * (first.timeSec - ended.timeSec) : 0);
    const oldestSec = (dots[dots.length - 1]?.timeSec ?? 0) - TRACE_SEC;
    return [
      ...this.earlierTrace.filter((point) => point.timeSec > oldestSec),
      ...dots.map(({ timeSec, aheadSec, side }) => ({
        timeSec,
        offsetMs: 1000 * (aheadSec - zeroSec - side * tockLateSec),
        side: side === 0 ? ('tick' as const) : ('tock' as const),
      })),
    ];
  }

  shapes(frameRate: number): BeatShapes {
    const { averages, plan } = this.track;
    const { landmarks } = this.anatomy;
    const stepMs = 1000 / frameRate;
    const pressures = averages.map((average) => {
      const noise = Math.exp(average.quiet().level) - 1;
      return average.mean.map((loudness) => Math.sqrt(Math.expm1(loudness)) - Math.sqrt(noise));
    });
    const peak = Math.max(1e-9, ...pressures.map((pressure) => Math.max(...pressure)));
    // The window leaves room for the weakest balance, so a healthy beat is cut out of it with a margin.
    const lift = landmarks ? landmarks[0].drop - landmarks[0].unlock : 0;
    const shape = (side: 0 | 1): BeatShape => {
      const marks = landmarks?.[side];
      const from = marks ? Math.max(0, Math.round(marks.unlock - 0.5 * lift)) : 0;
      const to = marks ? from + Math.round(2.5 * lift) : plan.window.length;
      return {
        envelope: pressures[side]!.subarray(from, to).map((pressure) => Math.max(0, pressure / peak)),
        stepMs,
        unlockMs: marks ? (marks.unlock - from) * stepMs : null,
        dropMs: marks ? (marks.drop - from) * stepMs : null,
      };
    };
    return { tick: shape(0), tock: shape(1) };
  }
}
