import { StyleSheet, View } from 'react-native';
import { useScreenshotActions } from '../../hooks/useScreenshotActions';
import { spacing } from '../../theme/metrics';
import type { CaptureStatus } from '../../types/history';
import { AppText } from '../ui/AppText';
import { PlaceholderLines } from '../ui/PlaceholderLines';
import { TextButton } from '../ui/TextButton';

const MESSAGES = {
  empty: 'There’s nothing to lift from this screenshot.',
  failed: 'This screenshot could not be read.',
};

interface CaptureStatusBodyProps {
  captureId: string;
  status: Exclude<CaptureStatus, 'done'>;
}

/** Stands where the text of a pending, empty or failed capture would be. */
export const CaptureStatusBody = ({
  captureId,
  status,
}: CaptureStatusBodyProps) => {
  const { retryReading } = useScreenshotActions();
  if (status === 'pending') {
    return <PlaceholderLines />;
  }
  return (
    <View>
      <AppText color="mutedText">{MESSAGES[status]}</AppText>
      {status === 'failed' && (
        <View style={styles.retry}>
          <TextButton label="Retry" onPress={() => retryReading(captureId)} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  retry: { alignSelf: 'flex-start', marginStart: -spacing.xs },
});
