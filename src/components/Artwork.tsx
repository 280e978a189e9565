import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Track } from '@/domain/tracks/track';
import { useArtworkUri } from '@/hooks/useRecords';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { usePalette } from '@/ui/theme/PaletteContext';

type ArtworkProps = { track: Track | undefined; size?: number; borderRadius?: number };

/** The cover lies over the default disc, which therefore also shows if the image cannot load. */
export function Artwork({ track, size = 48, borderRadius = size / 4 }: ArtworkProps): ReactElement {
  const artworkUri = useArtworkUri(track);
  const backgroundColor = usePalette().surfaceVariant;
  return (
    <View
      style={[
        layout.center,
        styles.frame,
        { width: size, height: size, borderRadius, backgroundColor },
      ]}
    >
      <Icon name="disc" size={size * 0.55} color="textSecondary" />
      {artworkUri !== null && <Image source={artworkUri} alt="" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
