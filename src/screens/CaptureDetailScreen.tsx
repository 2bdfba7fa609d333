import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { StyleSheet } from 'react-native';
import { CaptureItemList } from '../components/captures/CaptureItemList';
import { CaptureStatusBody } from '../components/captures/CaptureStatusBody';
import { ScreenshotViewer } from '../components/captures/ScreenshotViewer';
import { RecordActions } from '../components/history/RecordActions';
import { RecordPlaceholder } from '../components/history/RecordPlaceholder';
import { StackLayout } from '../components/layout/StackLayout';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { SectionTitle } from '../components/ui/SectionTitle';
import { SelectableText } from '../components/ui/SelectableText';
import { MAX_TEXT_LENGTH } from '../detection/limits';
import { useCaptureWithItems } from '../hooks/useHistoryQueries';
import { useTextActions } from '../hooks/useTextActions';
import type { ConfirmationRequest } from '../services/ConfirmationDialog';
import { spacing } from '../theme/metrics';
import type { DetectedItem } from '../types/history';
import type { StackRouteParams } from '../types/navigation';
import { formatCount } from '../utils/formatCount';

const TITLE = 'Capture';

function createDeleteConfirmation(items: DetectedItem[]): ConfirmationRequest {
  const pinnedCount = items.filter(item => item.pinnedAt !== null).length;
  const pinnedClause =
    pinnedCount > 0
      ? `, including ${formatCount(pinnedCount, 'pinned item')}`
      : '';
  return {
    title: 'Delete this capture?',
    message: `Its text and everything lifted from it will be removed from Winnow${pinnedClause}. The photo stays in your library.`,
    confirmLabel: 'Delete',
  };
}

export const CaptureDetailScreen = ({
  route,
}: NativeStackScreenProps<StackRouteParams, 'CaptureDetail'>) => {
  const query = useCaptureWithItems(route.params.captureId);
  const { copyText } = useTextActions();

  if (query.status !== 'ready' || !query.data) {
    return (
      <StackLayout title={TITLE}>
        <RecordPlaceholder query={query} recordType="capture" />
      </StackLayout>
    );
  }

  const { capture, items } = query.data;
  return (
    <StackLayout
      title={TITLE}
      actions={
        <RecordActions
          record={capture}
          deleteConfirmation={createDeleteConfirmation(items)}
        />
      }
      footer={
        capture.status === 'done' && (
          <Button
            label="Copy all"
            icon="copy-outline"
            onPress={() => copyText(capture.text)}
          />
        )
      }
    >
      <ScreenshotViewer assetId={capture.assetId} />
      {items.length > 0 && <CaptureItemList items={items} />}

      <SectionTitle>Text</SectionTitle>
      {capture.text.length > MAX_TEXT_LENGTH && (
        <AppText variant="caption" color="mutedText" style={styles.limitNote}>
          All the text is here, but items were lifted from only the first{' '}
          {formatCount(MAX_TEXT_LENGTH, 'character')}.
        </AppText>
      )}
      <Card style={styles.text}>
        {capture.status === 'done' ? (
          <SelectableText text={capture.text} />
        ) : (
          <CaptureStatusBody captureId={capture.id} status={capture.status} />
        )}
      </Card>
    </StackLayout>
  );
};

const styles = StyleSheet.create({
  limitNote: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  text: { padding: spacing.lg },
});
