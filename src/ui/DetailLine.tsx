import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { layout } from './layout';

const SEPARATOR = '\u00a0·\u00a0';

type DetailLineProps = { text: string | null; detail: string; isCentered?: boolean };

/** One caption line in which a long `text` is truncated, so that `detail` stays visible. */
export function DetailLine({ text, detail, isCentered = false }: DetailLineProps): ReactElement {
  return (
    <View style={[layout.joinedRow, isCentered && layout.center]}>
      {text !== null && (
        <AppText variant="caption" numberOfLines={1} style={layout.shrink}>
          {text}
        </AppText>
      )}
      <AppText variant="caption" style={layout.rigid}>
        {text === null ? detail : SEPARATOR + detail}
      </AppText>
    </View>
  );
}
