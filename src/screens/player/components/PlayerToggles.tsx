import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { setCountdownEnabled } from '@/application/countdown/countdownControls';
import { reportResult } from '@/application/reportResult';
import { ADD_ON_ICONS } from '@/components/addOnIcons';
import { useApplication } from '@/hooks/useApplication';
import { useIsOwned, useSetting } from '@/hooks/useRecords';
import { useStoreState } from '@/hooks/useStoreState';
import { useKeepScreenOn } from '@/screens/player/useKeepScreenOn';
import { Chip } from '@/ui/Chip';
import { layout } from '@/ui/layout';

type AddOnToggleProps = {
  productId: keyof typeof ADD_ON_ICONS;
  isChecked: boolean;
  onPress: () => void;
};

function AddOnToggle({ productId, isChecked, onPress }: AddOnToggleProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = t(`player.toggles.${productId}`);
  return useIsOwned(productId) ? (
    <Chip
      icon={ADD_ON_ICONS[productId]}
      label={label}
      isChecked={isChecked}
      onPress={onPress}
      style={styles.chip}
    />
  ) : (
    <Chip
      icon="lock"
      label={label}
      aria-label={t('player.notOwned', { name: label })}
      onPress={() => navigation.navigate('Store', { productId })}
      style={styles.chip}
    />
  );
}

export function PlayerToggles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const application = useApplication();
  const hasTimer = useStoreState('timer', ({ session }) => session !== null);
  const isCountdownEnabled = useSetting('countdownEnabled');
  const keepScreenOn = useKeepScreenOn();

  return (
    <View style={[layout.wrappingRow, styles.row]}>
      <AddOnToggle
        productId="timer"
        isChecked={hasTimer}
        onPress={() => navigation.navigate('TimerSetup')}
      />
      <AddOnToggle
        productId="countdown"
        isChecked={isCountdownEnabled}
        onPress={() =>
          reportResult(application, setCountdownEnabled(application, !isCountdownEnabled))
        }
      />
      <Chip
        icon="sun"
        label={t('player.toggles.keepScreenOn')}
        accessibilityHint={t('settings.keepScreenOn')}
        isChecked={keepScreenOn.isEnabled}
        onPress={keepScreenOn.toggleEnabled}
        style={styles.chip}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: 6 }, chip: { flexGrow: 1, paddingHorizontal: 8 } });
