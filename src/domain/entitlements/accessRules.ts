import type { ProductId, SkinId } from './products';

const MAX_FREE_PLAYLIST_COUNT = 5;

export function isFreeTier(activeProductIds: ReadonlySet<ProductId>): boolean {
  return !activeProductIds.has('ad_free');
}

export function isPlaylistLimitReached(
  activeProductIds: ReadonlySet<ProductId>,
  playlistCount: number,
): boolean {
  return isFreeTier(activeProductIds) && playlistCount >= MAX_FREE_PLAYLIST_COUNT;
}

export function isSkinOwned(activeProductIds: ReadonlySet<ProductId>, skinId: SkinId): boolean {
  return skinId === 'default' || activeProductIds.has(skinId);
}
