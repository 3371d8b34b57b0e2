import type { Signal } from '../signal';
import type { Sync, SyncEvent } from './sync';

const PERIOD_MS = 30_000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

/** Jitter keeps a village's phones from all retrying at the moment its tower comes back. */
export function delayAfter(failures: number, random = Math.random()): number {
  if (failures === 0) return PERIOD_MS;
  return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (0.5 + random / 2);
}

/** Syncs now, after each save, and periodically. Answers the function that stops it. */
export function keepSyncing(sync: Sync, events: Signal<SyncEvent>): () => void {
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const stopListening = events.listen((event) => {
    if (event.type === 'wanted') void sync.run();
    if (event.type !== 'ended') return;
    failures = event.problem ? failures + 1 : 0;
    clearTimeout(timer);
    timer = setTimeout(() => void sync.run(), delayAfter(failures));
  });
  void sync.run();

  return () => {
    stopListening();
    clearTimeout(timer);
  };
}
