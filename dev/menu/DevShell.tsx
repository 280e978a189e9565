import { useState, type ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AD_SLOTS } from '@dev/fakeAdSlot';
import type { SwitchableFakes } from '@dev/DevEnvironment';
import { App } from '@/App';
import type { Application } from '@/application/createApplication';
import { AppText } from '@/ui/AppText';
import { DevMenu } from './DevMenu';

/** In a wider browser window, the app keeps the size of a large phone. */
const MAX_APP_SIZE = { maxWidth: 430, maxHeight: 932 };

type DevShellProps = { application: Application; fakes: SwitchableFakes };

export function DevShell({ application, fakes }: DevShellProps): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [adSlotName, setAdSlotName] = useState<keyof typeof AD_SLOTS>('release');
  const isWindowWide =
    useWindowDimensions().width > MAX_APP_SIZE.maxWidth + 200 && Platform.OS === 'web';

  return (
    <View style={styles.window}>
      <View style={[styles.app, isWindowWide && MAX_APP_SIZE]}>
        <App application={application} adSlot={AD_SLOTS[adSlotName]} />
      </View>
      <Pressable
        role="button"
        aria-label="Dev menu"
        hitSlop={{ right: 12 }}
        onPress={() => setIsMenuOpen(true)}
        style={[styles.handle, isWindowWide && styles.labelledHandle]}
      >
        {isWindowWide && <AppText variant="captionBold">Dev menu</AppText>}
      </Pressable>
      <View style={[styles.menu, !isMenuOpen && styles.hidden]}>
        <DevMenu
          application={application}
          fakes={fakes}
          adSlotName={adSlotName}
          onSelectAdSlot={setAdSlotName}
          onClose={() => setIsMenuOpen(false)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#4A4742' },
  app: { flex: 1, width: '100%', overflow: 'hidden' },
  // The handle lies in the screen padding at the left edge, where the app has no control.
  handle: {
    position: 'absolute',
    left: 0,
    top: '30%',
    minWidth: 10,
    height: 44,
    justifyContent: 'center',
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: 'rgba(140, 134, 124, 0.45)',
  },
  labelledHandle: { paddingHorizontal: 12, backgroundColor: '#FCFBF9' },
  menu: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 320,
    backgroundColor: '#FCFBF9',
  },
  hidden: { display: 'none' },
});
