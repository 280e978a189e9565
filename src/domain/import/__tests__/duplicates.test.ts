import { isDuplicateTrack } from '@/domain/import/duplicates';

describe('isDuplicateTrack', () => {
  it.each([
    ['Café', 181_000, true],
    ['Café', 181_001, false],
    ['Café', 178_999, false],
    ['CAFE\u0301', 180_000, true],
    ['Café 2', 180_000, false],
  ])('compares "%s" of %i ms with "Café" of 180000 ms: %s', (title, durationMs, expected) => {
    const track = { title: 'Café', durationMs: 180_000 };

    expect(isDuplicateTrack(track, { title, durationMs })).toBe(expected);
  });
});
