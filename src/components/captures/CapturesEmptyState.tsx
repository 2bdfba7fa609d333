import { StyleSheet, View } from 'react-native';
import { useImportState } from '../../hooks/useImportState';
import { useScreenshotActions } from '../../hooks/useScreenshotActions';
import { useSetting } from '../../hooks/useSetting';
import { spacing } from '../../theme/metrics';
import { StatusMessage } from '../ui/StatusMessage';
import { ImportStatus } from './ImportStatus';
import { PermissionCard } from './PermissionCard';
import { ScreenshotsIllustration } from './ScreenshotsIllustration';

function getEmptyMessage(autoImport: boolean, isLimited: boolean): string {
  if (!autoImport) {
    return 'Auto-import is off, so screenshots are read only when you ask.';
  }
  return isLimited
    ? 'Select the ones to read, and their text will be here.'
    : 'Take a screenshot, then come back. Its text will be here.';
}

export const CapturesEmptyState = () => {
  const photoAccess = useImportState('photoAccess');
  const [autoImport] = useSetting('autoImport');
  const { importNow } = useScreenshotActions();

  if (photoAccess === 'notAsked' || photoAccess === 'denied') {
    return <PermissionCard access={photoAccess} />;
  }
  return (
    <>
      <ImportStatus />
      <View style={styles.message}>
        <StatusMessage
          illustration={<ScreenshotsIllustration />}
          title="No screenshots yet"
          message={getEmptyMessage(autoImport, photoAccess === 'limited')}
          action={
            autoImport ? undefined : { label: 'Import now', onPress: importNow }
          }
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  message: { marginTop: spacing.xxl },
});
