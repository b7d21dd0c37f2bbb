/**
 * A computation that pauses often, so that it can be spread over buffers. Each pause yields the cost of the
 * work since the last one, in microseconds of an interpreter without a JIT. The cost is counted, never timed,
 * which keeps the result the same on every machine.
 */
export type Work<Result = void> = Generator<number, Result, void>;

export function complete<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
