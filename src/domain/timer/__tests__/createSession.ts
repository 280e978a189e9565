/** Returns a 20/10 × 3 timer with 10 s of preparation, which starts at monotonic time 0. */
export function createSession({ elapsedMs = 0, resumeTimeMs = 0, ...config } = {}) {
  return {
    id: 'session',
    config: { workSec: 20, restSec: 10, rounds: 3, prepareSec: 10, voice: true, ...config },
    elapsedMs,
    resumeTimeMs,
  };
}
