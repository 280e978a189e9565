import type { Marker } from '@/domain/markers/marker';
import type { ResolvedEntry } from '@/domain/playlists/entries';
import { calculateActualBpm, type BpmRange } from '@/domain/tempo/tempo';
import { i18n } from './i18n';

const MINUS_SIGN = '−';

/** Constructing a number format is slow on Hermes, so there is one for each language. */
const numberFormats = new Map<string, Intl.NumberFormat>();

/** Rounds to 0.1 and omits a trailing ".0". */
export function formatBpm(bpm: number): string {
  let numberFormat = numberFormats.get(i18n.language);
  if (numberFormat === undefined) {
    numberFormat = new Intl.NumberFormat(i18n.language, { maximumFractionDigits: 1 });
    numberFormats.set(i18n.language, numberFormat);
  }
  return numberFormat.format(Math.round(bpm * 10) / 10);
}

export function formatBpmWithUnit(bpm: number): string {
  return i18n.t('common.bpmValue', { bpm: formatBpm(bpm) });
}

/** Returns the entry's actual BPM with its unit, or "BPM?" if detection failed. */
export function formatEntryBpm({ entry, track }: ResolvedEntry): string {
  if (track.bpmSource === 'fallback') return i18n.t('tracks.unknownBpm');
  return formatBpmWithUnit(calculateActualBpm(track.originalBpm, entry.tempoPercent));
}

export function formatBpmRange({ minimumBpm, maximumBpm }: BpmRange): string {
  return `${formatBpm(minimumBpm)}–${formatBpm(maximumBpm)}`;
}

/** Hermes does not support the `signDisplay` option. */
export function formatSignedInteger(value: number): string {
  if (value === 0) return '0';
  return `${value > 0 ? '+' : MINUS_SIGN}${Math.abs(value)}`;
}

export function formatTempoPercent(tempoPercent: number): string {
  return i18n.t('common.percent', { value: formatSignedInteger(tempoPercent) });
}

/** Returns "m:ss", or "h:mm:ss" from one hour, rounded to the nearest second. */
export function formatDuration(durationMs: number): string {
  const totalSec = Math.max(0, Math.round(durationMs / 1000));
  const hours = Math.floor(totalSec / 3600);
  const minutes = String(Math.floor(totalSec / 60) % 60);
  const seconds = String(totalSec % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

export function formatRemainingDuration(remainingMs: number): string {
  return MINUS_SIGN + formatDuration(remainingMs);
}

export function formatMarkerLabel({ label, positionMs }: Marker): string {
  return label === '' ? formatDuration(positionMs) : label;
}

/** Joins the parts of a caption, and omits the missing ones. */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
