import { analyse } from 'chardet';
import { normalizeName } from '@/domain/text/normalizeText';
import { encodeLatin1 } from './bytes';

/** Expo installs this global, for UTF-8 only, but does not declare its type. */
declare const TextDecoder: new () => { decode: (bytes: Uint8Array) => string };

/** chardet's confidence for input with at least one multi-byte sequence and no invalid one. */
const VALID_UTF8_CONFIDENCE = 80;
/** Bytes 0x80 to 0x9f: control characters in Latin-1, which Windows programs use for these. */
const WINDOWS_1252_CHARACTERS = '€ ‚ƒ„…†‡ˆ‰Š‹Œ Ž  ‘’“”•–—˜™š›œ žŸ';

/** ID3 and WAV INFO text is declared as Latin-1, but often written as UTF-8 or Windows-1252. */
function correctEncoding(text: string): string {
  const canBeMisdecoded = /[\x80-\xff]/.test(text) && !/[\u0100-\uffff]/.test(text);
  if (!canBeMisdecoded) return text;

  const bytes = encodeLatin1(text);
  const isUtf8 = analyse(bytes).some(
    ({ name, confidence }) => name === 'UTF-8' && confidence >= VALID_UTF8_CONFIDENCE,
  );
  if (isUtf8) return new TextDecoder().decode(bytes);
  return text.replace(/[\x80-\x9f]/g, (character) =>
    WINDOWS_1252_CHARACTERS.charAt(character.charCodeAt(0) - 0x80),
  );
}

/** Returns `text` as one line in composed form, or null if it is blank. */
export function normalizeTagText(text: string | null): string | null {
  // ID3v2.4 separates several values with a null character.
  return normalizeName(text?.replaceAll('\0', ' ') ?? '') || null;
}

/** Like `normalizeTagText`, for text that was decoded in the encoding that its tag declares. */
export function repairTagText(text: string | undefined): string | null {
  return text === undefined ? null : normalizeTagText(correctEncoding(text));
}
