import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/AppearanceProvider';
import { useDependencies } from '../../context/DependenciesContext';
import { radii } from '../../theme/metrics';
import type { ColorPalette } from '../../theme/palettes';
import { Icon } from '../ui/Icon';

interface ThumbnailProps {
  assetId: string;
  size: 'small' | 'large';
}

/** A screenshot from the photo library, or a placeholder once the photo is deleted. */
export const Thumbnail = ({ assetId, size }: ThumbnailProps) => {
  const styles = useThemedStyles(createStyles);
  const uri = useDependencies().photoLibrary.getImageUri(assetId);
  // The list recycles this component, so the failure is tied to its URI.
  const [failedUri, setFailedUri] = useState<string | null>(null);

  return (
    <View aria-hidden style={[styles.frame, styles[size]]}>
      {failedUri === uri ? (
        <View testID="missing-photo">
          <Icon
            name="image-outline"
            color="mutedText"
            size={size === 'small' ? 'sm' : 'lg'}
          />
        </View>
      ) : (
        <Image
          testID="thumbnail"
          source={{ uri }}
          resizeMethod="resize"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const createStyles = (palette: ColorPalette) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: palette.inset,
      borderColor: palette.border,
      borderWidth: 1,
    },
    small: { width: 15, height: 24, borderRadius: radii.xs },
    large: { width: 62, height: 126, borderRadius: radii.sm },
  });
