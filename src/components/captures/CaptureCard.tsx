import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/AppearanceProvider';
import { useTextActions } from '../../hooks/useTextActions';
import { spacing } from '../../theme/metrics';
import type { ColorPalette } from '../../theme/palettes';
import { fonts } from '../../theme/typography';
import type { Capture } from '../../types/history';
import {
  getPreviewRange,
  PREVIEW_LINE_COUNT,
} from '../../utils/getPreviewRange';
import { ElapsedTime } from '../history/ElapsedTime';
import { PinButton } from '../history/PinButton';
import { SwipeToDelete } from '../history/SwipeToDelete';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { HighlightedText } from '../ui/HighlightedText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { TouchTarget } from '../ui/TouchTarget';
import { CaptureBadge } from './CaptureBadge';
import { CaptureStatusBody } from './CaptureStatusBody';
import { Thumbnail } from './Thumbnail';

interface CaptureCardProps {
  capture: Capture;
  searchTerms: string[];
  isLast?: boolean;
  onOpen: (captureId: string) => void;
}

const CaptureCardView = ({
  capture,
  searchTerms,
  isLast,
  onOpen,
}: CaptureCardProps) => {
  const styles = useThemedStyles(createStyles);
  const { copyText } = useTextActions();
  const handleOpen = () => onOpen(capture.id);

  return (
    <Card testID="capture-card" style={!isLast && styles.spaced}>
      <SwipeToDelete record={capture}>
        {deleteActionProps => (
          <>
            <View style={styles.content}>
              {capture.status === 'done' ? (
                <TouchTarget
                  accessibilityHint="Copies all the text"
                  onPress={() => copyText(capture.text)}
                  style={styles.body}
                  {...deleteActionProps}
                >
                  <HighlightedText
                    text={capture.text}
                    window={getPreviewRange(capture.text, searchTerms)}
                    ranges={capture.itemRanges}
                    rangeStyle={styles.highlight}
                    numberOfLines={PREVIEW_LINE_COUNT}
                  />
                </TouchTarget>
              ) : (
                <View style={styles.body}>
                  <CaptureStatusBody
                    captureId={capture.id}
                    status={capture.status}
                  />
                </View>
              )}
              <TouchTarget
                aria-label="View screenshot"
                onPress={handleOpen}
                style={styles.thumbnail}
                {...deleteActionProps}
              >
                <Thumbnail assetId={capture.assetId} size="large" />
              </TouchTarget>
            </View>

            <View style={styles.footer}>
              <View style={styles.details}>
                <CaptureBadge capture={capture} />
                <AppText variant="caption" color="mutedText">
                  <ElapsedTime timestamp={capture.createdAt} />
                </AppText>
              </View>
              <PinButton record={capture} name="capture" />
              <IconButton label="Expand capture" onPress={handleOpen}>
                <Icon name="expand-outline" color="mutedText" size="md" />
              </IconButton>
            </View>
          </>
        )}
      </SwipeToDelete>
    </Card>
  );
};

/** Queries return new objects, so cards compare by value and only changed ones render. */
export const CaptureCard = memo(CaptureCardView, isDeepEqual);

const createStyles = (palette: ColorPalette) =>
  StyleSheet.create({
    spaced: { marginBottom: spacing.md },
    content: { flexDirection: 'row' },
    body: {
      flex: 1,
      justifyContent: 'flex-start',
      paddingTop: spacing.md + spacing.xxs,
      paddingStart: spacing.lg,
      paddingEnd: spacing.md,
    },
    highlight: { color: palette.primary, fontFamily: fonts.semibold },
    thumbnail: {
      alignSelf: 'flex-start',
      marginTop: spacing.lg,
      marginEnd: spacing.lg,
    },
    footer: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingStart: spacing.lg,
      paddingEnd: spacing.xs,
      paddingVertical: spacing.xs,
    },
    details: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
  });
