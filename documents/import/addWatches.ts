import type { Transaction } from '../../db/transaction';
import { toInstant } from '../../records/time';
import { inSlices, type OnProgress } from '../../utils/progress';
import type { ImportedWatch } from './watchRow';

const WATCHES_PER_SLICE = 200;

/** Adds each as a new watch, so an import never changes what is there. */
export function addWatches(
  tx: Transaction,
  watches: readonly ImportedWatch[],
  onProgress: OnProgress,
): Promise<void> {
  const createdAt = toInstant(tx.sources.now());
  return inSlices(watches, WATCHES_PER_SLICE, onProgress, (slice) =>
    tx.saveAll(
      'watch',
      slice.map((watch) => ({ id: tx.sources.newId(), data: { createdAt, ...watch } })),
    ),
  );
}
