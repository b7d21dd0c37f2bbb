import fc from 'fast-check';
import { histories, playHistory } from '../testing/syncSimulation/histories';
import { createWorld } from '../testing/syncWorld';
import { WIRE_LIMITS } from './protocol';

const numRuns = Number(process.env.SYNC_HISTORIES ?? 200);
const seed = Number(process.env.SYNC_SEED ?? 1);

test(
  `three devices converge and lose nothing in ${numRuns} histories`,
  async () => {
    // With pages and batches this small, faults fall in the middle of a pull or a push.
    jest.replaceProperty(WIRE_LIMITS, 'batchRecords', 4);
    const world = await createWorld();
    const converges = fc.asyncProperty(histories, (history) => playHistory(world, history));
    await fc.assert(converges, { seed, numRuns, unbiased: true }).finally(() => world.server.close());
    expect(world.server.logged).toEqual([]);
  },
  numRuns * 5000,
);
