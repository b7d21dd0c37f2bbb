import { EventEmitter } from 'node:events';

/** The phone's side of expo-audio, as its Swift and Kotlin sources behave. */
export const phoneMicrophone = {
  permission: 'granted',
  /** What the owner answers when the system asks. */
  answer: 'granted',
  requests: 0,
  /** Runs while the system's permission dialog is up. */
  whileAsking: async () => {},
  /** Another app has the microphone. */
  busy: false,
  streams: [],
};

const INITIAL = { ...phoneMicrophone };
export const resetMicrophone = () => Object.assign(phoneMicrophone, INITIAL, { streams: [] });
export const isRecording = () => phoneMicrophone.streams.some((stream) => stream.isStreaming);

const response = () => ({
  status: phoneMicrophone.permission,
  granted: phoneMicrophone.permission === 'granted',
  canAskAgain: phoneMicrophone.permission !== 'denied',
  expires: 'never',
});

export const getRecordingPermissionsAsync = async () => response();

export async function requestRecordingPermissionsAsync() {
  phoneMicrophone.requests++;
  if (phoneMicrophone.permission === 'undetermined') {
    await phoneMicrophone.whileAsking();
    phoneMicrophone.permission = phoneMicrophone.answer;
  }
  return response();
}

class AudioStream {
  events = new EventEmitter();
  isStreaming = false;
  released = false;

  constructor(options) {
    this.options = options;
    phoneMicrophone.streams.push(this);
  }

  addListener(name, listener) {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
  }

  async start() {
    await null;
    if (phoneMicrophone.permission !== 'granted')
      throw new Error('Recording permission has not been granted');
    if (phoneMicrophone.busy) throw new Error('Failed to start the audio stream.');
    this.isStreaming = true;
  }

  stop() {
    if (this.released) throw new Error('Cannot use shared object that was already released');
    this.isStreaming = false;
  }

  release() {
    this.released = true;
  }
}

export const AudioModule = { AudioStream };

/** Sends one buffer to the latest stream, stopped or not: Android delivers those that it had queued. */
export function emitBuffer(samples, { sampleRate = 48000, channels = 1 } = {}) {
  // The timestamp is of no use on either phone, and this one would show if it were used.
  const buffer = { data: Float32Array.from(samples).buffer, sampleRate, channels, timestamp: NaN };
  phoneMicrophone.streams.at(-1).events.emit('audioStreamBuffer', buffer);
}

/** Cuts sound as a phone does: Android into exact tenths of a second, iOS's converter a frame more or less. */
export function* phoneBuffers(samples, platform, sampleRate = 48000) {
  for (let at = 0, count = 0; at < samples.length; count++) {
    const size = Math.floor(sampleRate / 10) + (platform === 'ios' ? (count % 3) - 1 : 0);
    yield samples.subarray(at, (at += size));
  }
}
