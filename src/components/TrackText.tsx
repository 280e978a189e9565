import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/ui/AppText';
import { DetailLine } from '@/ui/DetailLine';
import { layout } from '@/ui/layout';

type TrackTextProps = {
  title: string;
  artist: string | null;
  duration: string;
  /** Replaces the artist and the duration. */
  errorMessage?: string;
  isHighlighted?: boolean;
};

export function TrackText({
  title,
  artist,
  duration,
  errorMessage,
  isHighlighted,
}: TrackTextProps): ReactElement {
  return (
    <View style={layout.fill}>
      <AppText
        variant="bodyBold"
        color={isHighlighted ? 'accentText' : undefined}
        numberOfLines={1}
      >
        {title}
      </AppText>
      {errorMessage === undefined ? (
        <DetailLine text={artist} detail={duration} />
      ) : (
        <AppText variant="caption" color="error">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}
