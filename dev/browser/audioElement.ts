import type { PlaybackItem } from '@/services/playback-engine/PlaybackEngine';

/** Attaches a hidden element to the document, where browser tests find it by `data-role`. */
export function createAudioElement(item: PlaybackItem, role: 'current' | 'next'): HTMLAudioElement {
  const element = new Audio(item.fileUri);
  element.hidden = true;
  element.dataset.role = role;
  element.preservesPitch = true;
  setElementRate(element, item.playbackRate);
  document.body.append(element);
  return element;
}

export function setElementRate(element: HTMLAudioElement, playbackRate: number): void {
  // Loading a resource resets playbackRate to defaultPlaybackRate.
  element.defaultPlaybackRate = playbackRate;
  element.playbackRate = playbackRate;
}

export function isElementAdvancing(element: HTMLAudioElement): boolean {
  return !element.paused && !element.seeking && element.readyState >= element.HAVE_FUTURE_DATA;
}

export function getElementRemainingMs(element: HTMLAudioElement): number {
  return ((element.duration - element.currentTime) * 1000) / element.playbackRate;
}

/** Stops the element and frees its decoder. */
export function releaseAudioElement(element: HTMLAudioElement): void {
  element.removeAttribute('src');
  element.load();
  element.remove();
}
