import { StyleSheet } from 'react-native';
import type { TrackerFamily } from '../../links/listTrackerFamilies';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Card, type GroupPosition } from '../ui/Card';

interface TrackerFamilyRowProps extends GroupPosition {
  family: TrackerFamily;
}

export const TrackerFamilyRow = ({
  family,
  ...position
}: TrackerFamilyRowProps) => (
  <Card testID="family-row" accessible style={styles.row} {...position}>
    <AppText variant="rowTitle">{family.name}</AppText>
    <AppText variant="codeCaption" color="secondaryText">
      {family.keys.join('  ')}
    </AppText>
    {family.hosts.length > 0 && (
      <AppText variant="caption" color="mutedText">
        {family.isGlobal && 'Some only on '}
        {family.hosts.join(', ')}
      </AppText>
    )}
  </Card>
);

const styles = StyleSheet.create({
  row: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
