import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { loadDemoLibrary } from '@dev/demo/loadDemoLibrary';
import type { SwitchableFakes } from '@dev/DevEnvironment';
import { AD_SLOTS } from '@dev/fakeAdSlot';
import { FAKE_BILLING_MODES } from '@dev/fakeBilling';
import type { Application } from '@/application/createApplication';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { layout } from '@/ui/layout';
import { Section } from '@/ui/Section';

const DAY_MS = 86_400_000;

type AdSlotName = keyof typeof AD_SLOTS;

type OptionChipsProps<Value> = {
  values: readonly Value[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

function OptionChips<Value extends string>({
  values,
  selectedValue,
  onSelect,
}: OptionChipsProps<Value>): ReactElement {
  return (
    <View style={layout.wrappingRow}>
      {values.map((value) => (
        <Chip
          key={value}
          role="radio"
          label={value}
          isChecked={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}

type ToggleChipProps = { label: string; onChange: (isChecked: boolean) => void };

function ToggleChip({ label, onChange }: ToggleChipProps): ReactElement {
  const [isChecked, setIsChecked] = useState(false);
  function toggleValue(): void {
    setIsChecked(!isChecked);
    onChange(!isChecked);
  }
  return <Chip label={label} isChecked={isChecked} onPress={toggleValue} />;
}

type DevMenuProps = {
  application: Application;
  fakes: SwitchableFakes;
  adSlotName: AdSlotName;
  onSelectAdSlot: (name: AdSlotName) => void;
  onClose: () => void;
};

export function DevMenu({
  application,
  fakes: { billing, browser },
  adSlotName,
  onSelectAdSlot,
  onClose,
}: DevMenuProps): ReactElement {
  const [billingMode, setBillingMode] = useState(billing.getMode);
  const [isLoadingDemo, setIsLoadingDemo] = useState(false);

  async function loadDemo(): Promise<void> {
    setIsLoadingDemo(true);
    await loadDemoLibrary(application).finally(() => setIsLoadingDemo(false));
    onClose();
  }

  return (
    <ScrollView testID="dev-menu" contentContainerStyle={styles.content}>
      <Button
        label="Load demo tracks"
        isBusy={isLoadingDemo}
        disabled={isLoadingDemo}
        onPress={() => void loadDemo()}
      />
      <Section title="BILLING">
        <OptionChips
          values={FAKE_BILLING_MODES}
          selectedValue={billingMode}
          onSelect={(mode) => {
            billing.setMode(mode);
            setBillingMode(mode);
          }}
        />
        <View style={layout.wrappingRow}>
          <Chip label="Approve pending" onPress={() => billing.approvePendingPurchases()} />
          <Chip
            label="Refund all"
            onPress={() =>
              billing.getProductIds('owned').forEach((id) => billing.refundProduct(id))
            }
          />
          <Chip
            label="Buy Ad-free on another phone"
            onPress={() => billing.purchaseOnOtherDevice('ad_free')}
          />
        </View>
      </Section>
      <Section title="BANNER">
        <OptionChips
          values={Object.keys(AD_SLOTS) as AdSlotName[]}
          selectedValue={adSlotName}
          onSelect={onSelectAdSlot}
        />
      </Section>
      {browser && (
        <Section title="DEVICE">
          <View style={layout.wrappingRow}>
            <ToggleChip
              label="Offline"
              onChange={(isOffline) => browser.networkMonitor.setOnline(!isOffline)}
            />
            <ToggleChip label="Music access denied" onChange={browser.musicLibrary.setDenied} />
            <Chip label="Date +1 day" onPress={() => browser.clock.shiftEpoch(DAY_MS)} />
          </View>
        </Section>
      )}
      <Button label="Close dev menu" variant="tonal" onPress={onClose} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: 12, padding: 16, paddingVertical: 60 } });
