import type { Figure, InputDiagnosis, Reading, RestartCause, WithheldReason } from '../timegrapher';

const WITHHELD: Record<WithheldReason, string> = {
  collecting: 'too few beats',
  tooFaint: 'the unlock is too faint to hear',
  unclear: 'ringing or extra impacts hide the unlock',
  implausible: 'the beat gives no possible amplitude; check the lift angle',
  quartz: 'a quartz movement has no balance',
};
const INPUT: Record<InputDiagnosis, string | null> = {
  noInput: 'The recording ends in silence.',
  clipping: 'The recording is clipped: lower the gain.',
  tooNoisy: 'The background is loud: find a quieter place.',
  faint: 'Any ticking is faint: hold the watch against the microphone.',
  lowBandwidth: 'The recording lacks the treble in which most of a tick lies.',
  fine: null,
};
const RESTART: Record<RestartCause, string> = {
  rateChanged: 'the watch was regulated or turned',
  interrupted: 'the ticking was interrupted',
  beatRateChanged: 'the beat rate changed',
};

const rounded = (value: number | undefined, digits: number) =>
  value === undefined ? null : Number(value.toFixed(digits));
const valueOf = (figure?: Figure) => (figure?.kind === 'value' ? figure.value : undefined);
const reasonOf = (figure?: Figure) => (figure?.kind === 'withheld' ? figure.reason : null);

/** The same fields for every file. One that could not be read has no reading, and an `error`. */
export function toJsonLine(file: string, reading: Reading | null, error: string | null = null): string {
  const measurement = reading?.measurement;
  return JSON.stringify({
    file,
    quality: reading?.quality ?? 'none',
    beatRateBph: measurement?.beatRateBph ?? null,
    rateSecPerDay: rounded(measurement?.rateSecPerDay, 3),
    rateUncertaintySecPerDay: rounded(measurement?.rateUncertaintySecPerDay, 3),
    beatErrorMs: rounded(valueOf(measurement?.beatErrorMs), 3),
    amplitudeDeg: rounded(valueOf(measurement?.amplitudeDeg), 1),
    unreliable: measurement?.unreliable ?? false,
    withheld: reasonOf(measurement?.amplitudeDeg),
    stableSec: rounded(reading?.stableSec, 1),
    restarts: reading?.restarts ?? 0,
    input: reading?.input ?? null,
    error,
  });
}

function describe(figure: Figure, format: (value: number) => string): string {
  return figure.kind === 'value' ? format(figure.value) : `– (${WITHHELD[figure.reason]})`;
}

export function toText(file: string, reading: Reading, stated: { lift: number; bph?: number }): string {
  const { measurement, quality, stableSec, restartCause } = reading;
  const lines: (string | null | false)[] = [];
  if (measurement) {
    const { beatRateBph, rateSecPerDay, rateUncertaintySecPerDay, beatErrorMs, amplitudeDeg } = measurement;
    const rate = Number(rateSecPerDay.toFixed(1));
    const uncertainty = (Math.ceil(10 * rateUncertaintySecPerDay) / 10).toFixed(1);
    const other = stated.bph !== undefined && stated.bph !== beatRateBph;
    lines.push(
      `Rate        ${rate > 0 ? '+' : ''}${rate.toFixed(1)} ± ${uncertainty} s/day`,
      `Beat error  ${describe(beatErrorMs, (value) => `${value.toFixed(1)} ms`)}`,
      `Amplitude   ${describe(amplitudeDeg, (value) => `${value.toFixed(0)}° at a lift angle of ${stated.lift}°`)}`,
      `Beat rate   ${beatRateBph} bph${other ? `, not the ${stated.bph} stated` : ''}`,
      `Quality     ${quality}, from ${stableSec.toFixed(0)} s of steady ticking`,
      measurement.unreliable && 'Unreliable: the rate is beyond ±1000 s/day.',
      restartCause && `Only the last part is measured, because ${RESTART[restartCause]}.`,
      "The ± leaves out the error of the recorder's clock, often 1 to 3 s/day.",
    );
  } else lines.push('No watch heard.');
  if (!measurement || reading.live) lines.push(INPUT[reading.input]);
  return [file, ...lines.filter(Boolean)].join('\n  ');
}
