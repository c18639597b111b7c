import { yieldToEventLoop } from '@/lib/async/yieldToEventLoop';

import type { ProgressListener } from './types';

/** A batch of the slowest step, row parsing, takes about 50 ms without a JIT. */
const BATCH_ITEM_COUNT = 2000;

/** Visits `items` in order and yields between batches, so that a long file does not block the screen. */
export async function forEachInBatches<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += BATCH_ITEM_COUNT) {
    if (offset > 0) {
      onProgress?.(offset / items.length);
      await yieldToEventLoop();
    }
    items.slice(offset, offset + BATCH_ITEM_COUNT).forEach(visitItem);
  }
}
