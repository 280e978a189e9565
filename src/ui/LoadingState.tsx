import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { layout } from './layout';
import { Spinner } from './Spinner';

type LoadingStateProps = { label: string };

export function LoadingState({ label }: LoadingStateProps): ReactElement {
  return (
    <View style={[layout.center, layout.column, styles.container]}>
      <Spinner label={label} size="large" />
      <AppText color="textSecondary" isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingVertical: 96 } });
