import { addTap, calculateTappedBpm } from '@/domain/tempo/tapTempo';

describe('addTap', () => {
  it('keeps the last 8 taps', () => {
    expect(addTap([1, 2, 3, 4, 5, 6, 7, 8], 9)).toEqual([2, 3, 4, 5, 6, 7, 8, 9]);
  });

  it('continues after a gap of exactly 2000 ms', () => {
    expect(addTap([0], 2000)).toEqual([0, 2000]);
  });

  it('restarts after a longer gap', () => {
    expect(addTap([0], 2001)).toEqual([2001]);
  });
});

describe('calculateTappedBpm', () => {
  it('returns null for 3 taps', () => {
    expect(calculateTappedBpm([0, 500, 1000], 1)).toBeNull();
  });

  it('uses the mean interval', () => {
    expect(calculateTappedBpm([0, 480, 1030, 1500], 1)).toBe(120);
  });

  it('divides by the playback rate', () => {
    expect(calculateTappedBpm([0, 400, 800, 1200], 1.25)).toBe(120);
  });
});
