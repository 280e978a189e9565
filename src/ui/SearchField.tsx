import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppTextInput } from './AppTextInput';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { SCREEN_PADDING } from './theme/tokens';

type SearchFieldProps = {
  label: string;
  clearLabel: string;
  value: string;
  onChange: (value: string) => void;
};

export function SearchField({
  label,
  clearLabel,
  value,
  onChange,
}: SearchFieldProps): ReactElement {
  return (
    <Card radius="input" style={[layout.row, styles.card]}>
      <Icon name="search" size={20} color="textSecondary" />
      <AppTextInput
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={layout.fill}
      />
      {value !== '' && <IconButton icon="x" label={clearLabel} onPress={() => onChange('')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_PADDING, marginBottom: 8, paddingLeft: 14 },
});
