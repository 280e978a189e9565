import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_CODES, type Settings } from '@/domain/settings/settings';
import { useSetting, useUpdateSettings } from '@/hooks/useRecords';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';
import { Icon } from '@/ui/Icon';
import { MenuRow } from '@/ui/MenuRow';
import { OptionSheet } from '@/ui/overlay/OptionSheet';

const LANGUAGE_OPTIONS = ['system', ...LANGUAGE_CODES] as const;

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const selectedLanguage = useSetting('language');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getLabel(language: Settings['language']): string {
    return language === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[language];
  }

  return (
    <>
      <MenuRow
        icon="languages"
        label={t('settings.language')}
        description={getLabel(selectedLanguage)}
        onPress={() => setIsSheetOpen(true)}
      >
        <Icon name="chevronRight" size={18} />
      </MenuRow>
      {isSheetOpen && (
        <OptionSheet
          title={t('settings.language')}
          values={LANGUAGE_OPTIONS}
          selectedValue={selectedLanguage}
          getLabel={getLabel}
          onSelect={(language) => updateSettings({ language })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
