import { repairTagText } from '@/domain/import/tagText';

describe('repairTagText', () => {
  it.each(['Échauffement', 'The Café of the night and the day', 'Разминка', 'ウォームアップ'])(
    'restores the UTF-8 text "%s" that was decoded as Latin-1',
    (text) => {
      expect(repairTagText(Buffer.from(text).toString('latin1'))).toBe(text);
    },
  );

  it.each(['Aufwärmen', 'Café', 'SÃO JOÃO', 'Łódź', '<b>Rock & Roll</b> {{count}}'])(
    'keeps the correct text "%s"',
    (text) => {
      expect(repairTagText(text)).toBe(text);
    },
  );

  it('restores Windows-1252 punctuation', () => {
    expect(repairTagText('\x93Don\x92t\x94 \x96 5 \x80')).toBe('“Don’t” – 5 €');
  });

  it('returns null for blank text', () => {
    expect(repairTagText(' \0\n')).toBeNull();
  });
});
