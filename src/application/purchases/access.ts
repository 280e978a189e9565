import type { AppContext } from '@/application/AppContext';
import { isFreeTier, isPlaylistLimitReached, isSkinOwned } from '@/domain/entitlements/accessRules';
import {
  calculateRemainingGraceDays,
  MAX_REMINDER_REMAINING_DAYS,
} from '@/domain/entitlements/offlineGracePeriod';
import type { SkinId } from '@/domain/entitlements/products';

/** Returns whether playback or the timer is running or paused. */
export function isSessionActive({ stores }: AppContext): boolean {
  const { state } = stores.playback.getState();
  return state === 'playing' || state === 'paused' || stores.timer.getState().session !== null;
}

export function canCreatePlaylist({ stores }: AppContext): boolean {
  const { activeProductIds } = stores.purchases.getState();
  return !isPlaylistLimitReached(activeProductIds, stores.records.getState().playlists.size);
}

export function isBannerVisible(context: AppContext): boolean {
  const { activeProductIds } = context.stores.purchases.getState();
  const { isOnline } = context.stores.network.getState();
  return isFreeTier(activeProductIds) && isOnline && !isSessionActive(context);
}

/** Returns the selected skin, or the default skin if the selected one is not owned. */
export function getEffectiveSkinId({ stores }: AppContext): SkinId {
  const { activeSkin } = stores.records.getState().settings;
  const { activeProductIds } = stores.purchases.getState();
  return isSkinOwned(activeProductIds, activeSkin) ? activeSkin : 'default';
}

/** Returns the days of offline playback that remain (2, 1 or 0), or null if no reminder is due. */
export function getOfflineReminderDays({ services, stores }: AppContext): number | null {
  const { activeProductIds, entitlementCache } = stores.purchases.getState();
  const { isOnline } = stores.network.getState();
  if (isOnline || !isFreeTier(activeProductIds) || entitlementCache === null) return null;

  const remainingDays = calculateRemainingGraceDays(entitlementCache, services.clock.getEpochMs());
  return remainingDays <= MAX_REMINDER_REMAINING_DAYS ? remainingDays : null;
}

/** Returns whether the user must connect once before playback starts from idle. */
export function isOfflineVerificationRequired(context: AppContext): boolean {
  return getOfflineReminderDays(context) === 0;
}
