import { createUniqueName, validateName } from '@/domain/text/validateName';

describe('validateName', () => {
  it('returns the name composed, trimmed and with single spaces', () => {
    expect(validateName(' Cafe\u0301 \u00a0Step\n', 40, [])).toEqual({
      ok: true,
      value: 'Café Step',
    });
  });

  it.each(['', '   ', '\u200b', '\u3000'])('rejects %j as empty', (name) => {
    expect(validateName(name, 40, [])).toEqual({ ok: false, error: 'nameEmpty' });
  });

  it.each(['x', '🔥', 'e\u0301'])('accepts 40 times %s', (character) => {
    expect(validateName(character.repeat(40), 40, []).ok).toBe(true);
  });

  it('rejects 41 characters', () => {
    expect(validateName('x'.repeat(41), 40, [])).toEqual({ ok: false, error: 'nameTooLong' });
  });

  it.each([
    ['monday step', 'Monday Step'],
    [' Step ', 'Step'],
    ['Cafe\u0301', 'Café'],
    ['FUSS', 'Fuß'],
    ['ρυθμοσ', 'ΡΥΘΜΟΣ'],
    ['ＨＩＩＴ', 'HIIT'],
  ])('rejects %j as a duplicate of %j', (name, existingName) => {
    expect(validateName(name, 40, [existingName])).toEqual({ ok: false, error: 'nameDuplicate' });
  });

  it('accepts a name that differs by an accent', () => {
    expect(validateName('Cafe', 40, ['Café']).ok).toBe(true);
  });
});

describe('createUniqueName', () => {
  it('appends the first unused number', () => {
    expect(createUniqueName('Step', 40, ['Step', 'step (2)'])).toBe('Step (3)');
  });

  it('replaces the number of a copy', () => {
    expect(createUniqueName('Step (2)', 40, ['Step', 'Step (2)'])).toBe('Step (3)');
  });

  it('keeps a year in parentheses', () => {
    expect(createUniqueName('Step (2026)', 40, [])).toBe('Step (2026) (2)');
  });

  it('truncates the name to fit the suffix', () => {
    expect(createUniqueName('abcdefghij', 10, [])).toBe('abcdef (2)');
  });
});
