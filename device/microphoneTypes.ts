export type MicrophonePermission = 'granted' | 'denied' | 'undetermined';

/** Takes about 100 ms of mono sound, full scale ±1. Time is counted in samples: no platform's timestamps are sound. */
export type SoundHandler = (samples: Float32Array, sampleRate: number) => void;

/** `insecure` is a page served without HTTPS, to which browsers give no microphone. */
export type MicrophoneProblem = 'denied' | 'unavailable' | 'insecure';

/** No sound is delivered after `close`. */
export type OpenedMicrophone = { close(): void } | { problem: MicrophoneProblem };
