import type { CueSound } from '@/domain/cues/cue';

export function getClipId({ phrase, variant }: CueSound): string {
  return `${phrase}-${variant}`;
}
