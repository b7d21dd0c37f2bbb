import { Command, InvalidArgumentError } from 'commander';
import { MAX_BPH, MAX_LIFT_DEG, MIN_BPH, MIN_LIFT_DEG } from '../timegrapher/rates';
import { toJsonLine, toText } from './analysisReport';

interface Options {
  json?: boolean;
  lift: number;
  bph?: number;
}

const numberFrom = (least: number, most: number) => (text: string) => {
  const value = Number(text.replace(',', '.'));
  if (!(value >= least && value <= most))
    throw new InvalidArgumentError(`Give a number from ${least} to ${most}.`);
  return value;
};

async function analyze(files: string[], options: Options): Promise<void> {
  const [{ readWav }, { createTimegrapher }] = await Promise.all([import('./wav'), import('../timegrapher')]);
  for (const file of files) {
    const recording = readWav(file);
    if (recording.kind === 'refused') {
      process.exitCode = 1;
      if (options.json) console.log(toJsonLine(file, null, recording.cause));
      else console.error(`${file}: ${recording.cause}`);
      continue;
    }
    const { sampleRate, samples } = recording;
    const timegrapher = createTimegrapher({
      sampleRate,
      beatRateBph: options.bph,
      liftAngleDeg: options.lift,
    });
    timegrapher.push(samples);
    const reading = timegrapher.finish();
    console.log(options.json ? toJsonLine(file, reading) : toText(file, reading, options));
  }
}

export const analyzeCommand = new Command('analyze')
  .description('Measure the rate, beat error and amplitude of the watch in each recording.')
  .argument('<files...>', 'WAV files: PCM or float, 8 to 192 kHz, up to 256 MB each')
  .option(
    '--bph <number>',
    'the beat rate, needed only if it is not a standard one',
    numberFrom(MIN_BPH, MAX_BPH),
  )
  .option('--lift <degrees>', "the movement's lift angle", numberFrom(MIN_LIFT_DEG, MAX_LIFT_DEG), 52)
  .option('--json', 'print one line of JSON for each file')
  .action(analyze);
