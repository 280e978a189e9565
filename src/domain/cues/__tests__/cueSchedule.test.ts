import { createGridTrack } from '@/domain/countdown/__tests__/createGridTrack';
import { getCountdownGrid } from '@/domain/countdown/countdownGrid';
import { createCueSchedule } from '@/domain/cues/cueSchedule';
import { getMaxDurationMs } from '@/domain/cues/cueVariants';
import { createSession } from '@/domain/timer/__tests__/createSession';

function createCountdownEntry({ playbackRate = 1, ...overrides } = {}) {
  const track = createGridTrack(overrides);
  return {
    id: track.id,
    grid: getCountdownGrid(track),
    durationMs: track.durationMs,
    playbackRate,
  };
}

/** Returns the schedule at `nowMs`, when the current track is at `positionMs`. */
function createSchedule({
  nowMs = 0,
  positionMs = nowMs,
  playbackRate = 1,
  previous = null,
  current = createCountdownEntry({ id: 'current' }),
  next = null,
  ...input
} = {}) {
  const position = { positionMs, timestampMs: nowMs, playbackRate };
  const countdown = { position, previous, current, next };
  return createCueSchedule({
    nowMs,
    offsetMs: 0,
    timerSession: null,
    countdown,
    droppedCountIds: [],
    ...input,
  });
}

/** Returns the first `cueCount` cues as "phrase@millisecond". */
function formatCues({ cues }, cueCount = 4) {
  return cues
    .slice(0, cueCount)
    .map(({ phrase, startTimeMs }) => `${phrase}@${Math.round(startTimeMs)}`)
    .join(' ');
}

describe('createCueSchedule', () => {
  it('counts the four beats before a block start', () => {
    expect(formatCues(createSchedule())).toBe('four@2000 three@2500 two@3000 one@3500');
  });

  it('scales the count by the playback rate', () => {
    expect(formatCues(createSchedule({ playbackRate: 1.25 }))).toBe(
      'four@1600 three@2000 two@2400 one@2800',
    );
  });

  it('omits the cues of a count that have passed', () => {
    expect(formatCues(createSchedule({ nowMs: 2700 }), 3)).toBe('two@3000 one@3500 four@18000');
  });

  it('covers the blocks that start in the next 60 s', () => {
    expect(createSchedule().cues.at(-1).startTimeMs).toBe(51_500);
  });

  it('has no count while the audio does not advance', () => {
    expect(createSchedule({ playbackRate: 0 }).cues).toEqual([]);
  });

  it('adds offsetMs to countdown and timer cues', () => {
    const schedule = createSchedule({ nowMs: 3000, offsetMs: -200, timerSession: createSession() });

    expect(formatCues(schedule, 2)).toBe('one@3300 three@6800');
  });

  it('keeps a cue that offsetMs delays past its block start', () => {
    const schedule = createSchedule({ positionMs: 4130, playbackRate: 1.3, offsetMs: 500 });

    expect(formatCues(schedule, 1)).toBe('one@15');
  });

  it.each([40, 128, 160, 200, 220])('ends each number before the next at %d BPM +30%%', (bpm) => {
    const current = createCountdownEntry({ blockStartsMs: [0, (32 * 60_000) / bpm] });

    const [four, three] = createSchedule({ current, playbackRate: 1.3 }).cues;

    expect(four.startTimeMs + getMaxDurationMs(four)).toBeLessThanOrEqual(three.startTimeMs - 20);
  });

  describe('with a timer', () => {
    // "Rest" is at 19.2 s, inside the count from 18 to 19.5 s.
    const timerSession = createSession({ resumeTimeMs: 200, prepareSec: 0, workSec: 19 });

    it('drops the whole count that a timer cue overlaps', () => {
      expect(formatCues(createSchedule({ nowMs: 5000, timerSession }), 2)).toBe(
        'rest@19200 three@26200',
      );
    });

    it('keeps a count between two timer cues', () => {
      expect(formatCues(createSchedule({ timerSession }), 6)).toBe(
        'go@200 four@2000 three@2500 two@3000 one@3500 rest@19200',
      );
    });

    it('does not restore a dropped count in progress when the timer stops', () => {
      const { droppedCountIds } = createSchedule({ nowMs: 18_100, timerSession });

      expect(formatCues(createSchedule({ nowMs: 18_200, droppedCountIds }), 1)).toBe('four@34000');
    });

    it('restores a future dropped count when the timer stops', () => {
      const { droppedCountIds } = createSchedule({ nowMs: 10_000, timerSession });

      expect(formatCues(createSchedule({ nowMs: 11_000, droppedCountIds }), 1)).toBe('four@18000');
    });
  });

  describe('at a track change', () => {
    const first = createCountdownEntry();
    const second = createCountdownEntry({ blockStartsMs: [1000, 17_000], playbackRate: 1.25 });

    it('counts into the next track of a continuous mix, at the rate of each track', () => {
      const schedule = createSchedule({ nowMs: 70_000, current: first, next: second });

      expect(formatCues(schedule)).toBe('four@79000 three@79500 two@80000 one@80400');
    });

    it('continues that count under the same ID in the next track', () => {
      const before = createSchedule({ nowMs: 70_000, current: first, next: second });
      const position = { nowMs: 80_200, positionMs: 250, playbackRate: 1.25 };

      const after = createSchedule({ ...position, previous: first, current: second });

      expect(after.cues[0]).toEqual(before.cues[3]);
    });

    it('counts into a block that starts 20 ms before the cut between two tracks', () => {
      const current = createCountdownEntry({ durationMs: 84_020 });
      const next = createCountdownEntry({ blockStartsMs: [15_980, 31_980] });

      const schedule = createSchedule({ nowMs: 70_000, current, next });

      expect(formatCues(schedule)).toBe('four@82000 three@82500 two@83000 one@83500');
    });

    it('counts once when both tracks hold the block start at their cut', () => {
      const current = createCountdownEntry({ durationMs: 68_010 });
      const next = createCountdownEntry({ blockStartsMs: [0, 15_990] });

      const schedule = createSchedule({ nowMs: 67_200, current, next });

      expect(formatCues(schedule, 2)).toBe('one@67500 four@82001');
    });

    it('omits the count when the beat does not continue across the tracks', () => {
      const current = createCountdownEntry({ durationMs: 80_200 });

      expect(formatCues(createSchedule({ nowMs: 70_000, current, next: second }), 1)).toBe(
        'four@92200',
      );
    });

    it('omits a count that starts before the first track', () => {
      expect(formatCues(createSchedule({ current: second }), 1)).toBe('four@15000');
    });

    it('counts in the next track when the current track has no grid', () => {
      const current = createCountdownEntry({ bpmSource: 'fallback' });

      expect(formatCues(createSchedule({ nowMs: 30_000, current, next: first }), 1)).toBe(
        'four@82000',
      );
    });
  });
});
