import { splitFileName, validateSourceFile } from '@/domain/import/sourceFile';

describe('splitFileName', () => {
  it('splits at the last dot', () => {
    expect(splitFileName('Mix v1.2.MP3')).toEqual({ baseName: 'Mix v1.2', extension: 'mp3' });
  });
});

describe('validateSourceFile', () => {
  it.each([
    ['a.mp3', 1],
    ['a.M4A', 1],
    ['a.aac', null],
    ['a.wav', 314_572_800],
  ])('accepts %s with sizeBytes %s', (fileName, sizeBytes) => {
    expect(validateSourceFile(fileName, sizeBytes).ok).toBe(true);
  });

  it.each([
    ['a.ogg', 1, 'unsupportedFormat'],
    ['mp3', 1, 'unsupportedFormat'],
    ['a.m4p', 1, 'protectedTrack'],
    ['a.wav', 314_572_801, 'fileTooLarge'],
  ])('refuses %s with sizeBytes %s as %s', (fileName, sizeBytes, error) => {
    expect(validateSourceFile(fileName, sizeBytes)).toEqual({ ok: false, error });
  });
});
