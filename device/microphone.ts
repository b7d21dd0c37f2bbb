import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  type AudioStreamBuffer,
} from 'expo-audio';
import type { MicrophonePermission, OpenedMicrophone, SoundHandler } from './microphoneTypes';

export async function microphonePermission(): Promise<MicrophonePermission> {
  return (await getRecordingPermissionsAsync()).status;
}

/**
 * One channel is asked for. Only iOS gives more, when it can't convert the hardware's format,
 * and it then copies them one after the other rather than interleaved.
 */
function firstChannel({ data, channels }: AudioStreamBuffer): Float32Array {
  return new Float32Array(data, 0, Math.floor(data.byteLength / Float32Array.BYTES_PER_ELEMENT / channels));
}

/** Asks for permission if it has to. */
export async function openMicrophone(onSound: SoundHandler): Promise<OpenedMicrophone> {
  // Android pauses the app for a request, also for one that it grants unasked.
  const allowed =
    (await microphonePermission()) === 'granted' || (await requestRecordingPermissionsAsync()).granted;
  if (!allowed) return { problem: 'denied' };

  // A stream of its own for each run: iOS keeps a failed start's converter in the object.
  const stream = new AudioModule.AudioStream({ sampleRate: 48000, channels: 1, encoding: 'float32' });
  const subscription = stream.addListener('audioStreamBuffer', (buffer) =>
    onSound(firstChannel(buffer), buffer.sampleRate),
  );
  const close = () => {
    // Android still emits the buffers that were queued when it stopped.
    subscription.remove();
    stream.stop();
    stream.release();
  };
  try {
    await stream.start();
    return { close };
  } catch {
    close();
    return { problem: 'unavailable' };
  }
}
