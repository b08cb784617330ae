const PAUSE_AFTER_READ = 1_500;
/** A camera repeats a code in view every half second. Longer than two misses means it left. */
const GONE_AFTER = 1_300;

/**
 * Decides which of a camera's sightings count as a read. A pass that stays in view counts once,
 * or holding it up for five seconds would admit four people.
 */
export function createReadGate() {
  const lastSeenSinceRead = new Map<string, number>();
  let readAt = -Infinity;

  return function isRead(code: string, now: number, paused = false) {
    for (const [held, seenAt] of lastSeenSinceRead) {
      if (now - seenAt >= GONE_AFTER) lastSeenSinceRead.delete(held);
    }
    const isHeld = lastSeenSinceRead.has(code);
    const counts = !isHeld && !paused && now - readAt >= PAUSE_AFTER_READ;
    if (isHeld || counts) lastSeenSinceRead.set(code, now);
    if (counts) readAt = now;
    return counts;
  };
}
