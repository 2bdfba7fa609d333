import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/AppearanceProvider';
import { useDependencies } from '../../context/DependenciesContext';
import { useImageSize } from '../../hooks/useImageSize';
import { radii, spacing } from '../../theme/metrics';
import type { ColorPalette } from '../../theme/palettes';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { IMAGE_MARGIN, PinchImage } from './PinchImage';

const COLLAPSED_HEIGHT = 272;

/** The screenshot, in a short frame that expands to the image's full height. */
export const ScreenshotViewer = ({ assetId }: { assetId: string }) => {
  const styles = useThemedStyles(createStyles);
  const uri = useDependencies().photoLibrary.getImageUri(assetId);
  const pixelSize = useImageSize(uri);
  const [width, setWidth] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);

  if (pixelSize === 'missing') {
    return (
      <View style={[styles.frame, styles.missing]}>
        <Icon name="image-outline" color="mutedText" size="xl" />
        <AppText variant="caption" color="mutedText" style={styles.missingText}>
          This photo was deleted, or Winnow can no longer see it.
        </AppText>
      </View>
    );
  }

  const isLoaded = pixelSize !== 'loading' && width > 0;
  const margins = 2 * IMAGE_MARGIN;
  const fullHeight = isLoaded
    ? ((width - margins) * pixelSize.height) / pixelSize.width + margins
    : COLLAPSED_HEIGHT;
  const height = isExpanded
    ? fullHeight
    : Math.min(fullHeight, COLLAPSED_HEIGHT);

  return (
    <View
      testID="screenshot-viewer"
      style={[styles.frame, { height }]}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {isLoaded && (
        <PinchImage
          // A new frame size starts at the fitted zoom.
          key={`${width}x${height}`}
          uri={uri}
          pixelSize={pixelSize}
          frame={{ width, height }}
        />
      )}
      {fullHeight > COLLAPSED_HEIGHT && (
        <View style={styles.toggle}>
          <IconButton
            label={isExpanded ? 'Shrink screenshot' : 'Enlarge screenshot'}
            onPress={() => setIsExpanded(!isExpanded)}
          >
            <Icon
              name={isExpanded ? 'contract-outline' : 'expand-outline'}
              size="md"
            />
          </IconButton>
        </View>
      )}
    </View>
  );
};

const createStyles = (palette: ColorPalette) =>
  StyleSheet.create({
    frame: {
      overflow: 'hidden',
      borderRadius: radii.lg,
      backgroundColor: palette.inset,
    },
    missing: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
    missingText: { textAlign: 'center' },
    toggle: {
      position: 'absolute',
      top: spacing.sm,
      end: spacing.sm,
      borderRadius: radii.round,
      backgroundColor: palette.card,
      boxShadow: `0 1px 4px ${palette.shadow}`,
    },
  });
