/** Runs with the real clock, plus an offset that a test advances. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(durationMs: number) {
      offsetMs += durationMs;
    },
  };
}
