import type { ReportProgress } from './progress';
import { yieldToEventLoop } from './yieldToEventLoop';

/** A batch of the slowest work, parsing CSV rows, takes about 50 ms without a JIT. */
const BATCH_ITEM_COUNT = 2000;

/** Visits `items` in order and awaits `reportProgress` between batches, so that the screen stays responsive. */
export async function forEachInBatches<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
  reportProgress: ReportProgress = yieldToEventLoop,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += BATCH_ITEM_COUNT) {
    if (offset > 0) await reportProgress(offset / items.length);
    items.slice(offset, offset + BATCH_ITEM_COUNT).forEach((item, index) => visitItem(item, offset + index));
  }
}
