import { StyleSheet, View } from 'react-native';
import { useScreenshotActions } from '../../hooks/useScreenshotActions';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { StatusMessage } from '../ui/StatusMessage';
import { ACCESS_ACTION_LABELS } from './photoAccessPresentation';
import { ScreenshotsIllustration } from './ScreenshotsIllustration';

const EXPLANATIONS = {
  notAsked: {
    title: 'Turn screenshots into text',
    message:
      'Winnow needs photo access to find your screenshots and lift the codes, numbers and addresses in them.',
  },
  denied: {
    title: 'Photo access is off',
    message:
      'Allow photo access in Settings, and Winnow will lift the codes, numbers and addresses in your screenshots.',
  },
};

export const PermissionCard = ({
  access,
}: {
  access: 'notAsked' | 'denied';
}) => {
  const { changeAccess } = useScreenshotActions();
  return (
    <Card style={styles.card}>
      <StatusMessage
        illustration={<ScreenshotsIllustration />}
        {...EXPLANATIONS[access]}
        action={{ label: ACCESS_ACTION_LABELS[access], onPress: changeAccess }}
      />
      <View style={styles.privacy}>
        <Icon name="lock-closed" color="mutedText" size="sm" />
        <AppText variant="caption" color="mutedText" style={styles.privacyText}>
          Nothing leaves this device.
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginTop: spacing.xl },
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  privacyText: { flexShrink: 1 },
});
