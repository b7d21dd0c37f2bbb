import { readFileSync, statSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { MAX_SAMPLE_RATE, MIN_SAMPLE_RATE } from '../timegrapher/rates';

/** The whole file is held in memory. This is 48 minutes of 16-bit mono at 44.1 kHz. */
export const MAX_FILE_MB = 256;

const PCM = 1;
const FLOAT = 3;
const EXTENSIBLE = 0xfffe;
const DEPTHS: Partial<Record<number, number[]>> = { [PCM]: [8, 16, 24, 32], [FLOAT]: [32, 64] };
/** A recorder that writes to a pipe cannot go back to fill in the length, and leaves a huge one. */
const OPEN_LENGTH = 0x7fff0000;

export type Recording = { kind: 'sound'; samples: Float32Array; sampleRate: number };
export type Refusal = { kind: 'refused'; cause: string };

/** The parts of a WaveFile that its own types leave as `object`. */
interface Parsed {
  fmt: {
    audioFormat: number;
    subformat: number[];
    numChannels: number;
    sampleRate: number;
    bitsPerSample: number;
  };
  data: { chunkSize: number; samples: Uint8Array };
  getSamples(
    interleaved: true,
    container: Float32ArrayConstructor | Int32ArrayConstructor,
  ): { buffer: ArrayBuffer };
}

const refuse = (cause: string): Refusal => ({ kind: 'refused', cause });

/** Channels are not mixed: two microphones hear a tick at different moments, and would cancel parts of it. */
function loudestChannel(interleaved: Float32Array, channels: number): Float32Array {
  if (channels === 1) return interleaved;
  const treble = new Float64Array(channels);
  for (let i = channels; i < interleaved.length; i++)
    treble[i % channels]! += (interleaved[i]! - interleaved[i - channels]!) ** 2 || 0;
  const channel = treble.indexOf(Math.max(...treble));
  return new Float32Array(interleaved.length / channels).map((_, i) => interleaved[i * channels + channel]!);
}

/** Brings samples to a full scale of ±1. Float files may go past it without clipping, and are turned down. */
function normalise(samples: Float32Array, format: number, bits: number): Float32Array {
  const zero = bits === 8 ? 128 : 0;
  const fullScale =
    format === PCM
      ? 2 ** (bits - 1)
      : samples.reduce((most, x) => (Math.abs(x) > most && x - x === 0 ? 1.1 * Math.abs(x) : most), 1);
  for (let i = 0; i < samples.length; i++) samples[i] = (samples[i]! - zero) / fullScale;
  return samples;
}

/** Renames the tag lists in place, since wavefile fails on a file that has two and nothing here needs them. */
function hideTags(bytes: Buffer): void {
  for (let at = 12; at + 8 <= bytes.length; at += 8 + 2 * Math.ceil(bytes.readUInt32LE(at + 4) / 2))
    if (bytes.toString('latin1', at, at + 4) === 'LIST') bytes.write('JUNK', at);
}

export function decodeWav(bytes: Buffer): Recording | Refusal {
  const text = bytes.toString('latin1', 0, 12);
  if (!/^(RIFF|RIFX|RF64)[^]{4}WAVE$/.test(text)) return refuse('not a WAV file');
  hideTags(bytes);
  let wav: Parsed;
  try {
    wav = new WaveFile(bytes) as unknown as Parsed;
  } catch (error) {
    return refuse(`the header is cut short or damaged (${(error as Error).message})`);
  }

  const { audioFormat, subformat, numChannels, sampleRate, bitsPerSample } = wav.fmt;
  const format = audioFormat === EXTENSIBLE ? (subformat[0] ?? 0) : audioFormat;
  if (!DEPTHS[format]?.includes(bitsPerSample))
    return refuse(
      `encoding ${format} with ${bitsPerSample} bits is not supported; export it as PCM or float`,
    );
  if (numChannels < 1) return refuse('the header names no channels');
  if (sampleRate < MIN_SAMPLE_RATE || sampleRate > MAX_SAMPLE_RATE)
    return refuse(
      `the sample rate, ${sampleRate} Hz, is outside ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE} Hz`,
    );
  const { chunkSize, samples } = wav.data;
  if (samples.length < chunkSize && chunkSize < OPEN_LENGTH)
    return refuse(`cut short: ${samples.length} of ${chunkSize} bytes of sound are there`);
  const length = Math.min(samples.length, chunkSize);
  const frameBytes = (numChannels * bitsPerSample) / 8;
  if (length < frameBytes) return refuse('it holds no sound');

  // wavefile keeps a chunk's padding, and reads the 32-bit floats of an extensible header as integers.
  wav.data.samples = samples.subarray(0, length - (length % frameBytes));
  const misread = audioFormat === EXTENSIBLE && format === FLOAT && bitsPerSample === 32;
  const interleaved = new Float32Array(wav.getSamples(true, misread ? Int32Array : Float32Array).buffer);
  const channel = loudestChannel(interleaved, numChannels);
  return { kind: 'sound', samples: normalise(channel, format, bitsPerSample), sampleRate };
}

export function readWav(path: string): Recording | Refusal {
  try {
    const stats = statSync(path);
    if (!stats.isFile()) return refuse('not a file');
    if (stats.size > MAX_FILE_MB * 1e6) return refuse(`larger than the limit of ${MAX_FILE_MB} MB`);
    return decodeWav(readFileSync(path));
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    return refuse(code === 'ENOENT' ? 'no such file' : message);
  }
}
