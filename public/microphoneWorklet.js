/** Runs on the browser's audio thread, and hands the page its first channel in buffers of 100 ms, as phones do. */
class Microphone extends AudioWorkletProcessor {
  buffer = new Float32Array(Math.round(sampleRate / 10));
  filled = 0;

  process([[samples = []]]) {
    for (const sample of samples) {
      this.buffer[this.filled++] = sample;
      if (this.filled < this.buffer.length) continue;
      this.port.postMessage(this.buffer);
      this.filled = 0;
    }
    return true;
  }
}

registerProcessor('microphone', Microphone);
