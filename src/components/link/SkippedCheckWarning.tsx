import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';

/** Shown when a mail security wrapper, named by `family`, was removed. */
export const SkippedCheckWarning = ({ family }: { family: string }) => (
  <Card style={styles.card}>
    <IconTile name="warning-outline" color="tracking" shape="small" />
    <AppText variant="caption" color="secondaryText" style={styles.text}>
      The clean link skips the safety check by {family}. Open it only if you
      trust the sender.
    </AppText>
  </Card>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
});
