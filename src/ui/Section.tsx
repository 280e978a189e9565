import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { AppText } from './AppText';

type SectionProps = Pick<ViewProps, 'onLayout'> & { title: string; children: ReactNode };

/** `title` arrives in upper case, because Greek drops its accents there and `textTransform` does not. */
export function Section({ title, children, onLayout }: SectionProps): ReactElement {
  return (
    <View style={styles.section} onLayout={onLayout}>
      <AppText variant="overline" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 10, paddingTop: 6 } });
