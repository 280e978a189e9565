import { resolveLanguage } from '@/domain/settings/resolveLanguage';
import { i18n } from '@/i18n/i18n';
import type { AppContext } from './AppContext';

/** Applies the language setting, and on each return to the foreground the device's language. */
export function startLanguageSelection({ services, stores }: AppContext): void {
  function applyLanguage(): void {
    const { settings } = stores.records.getState();
    const language = resolveLanguage(settings.language, services.getSystemLanguageTags());
    if (language !== i18n.language) void i18n.changeLanguage(language);
  }

  applyLanguage();
  services.appLifecycle.subscribe(applyLanguage);
  stores.records.subscribe(({ settings }, previous) => {
    if (settings.language !== previous.settings.language) applyLanguage();
  });
}
