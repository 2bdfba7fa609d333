import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import type { Removal } from '../../types/removal';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { PagedCardGroup } from '../ui/PagedCardGroup';

export const RemovalList = ({ removals }: { removals: Removal[] }) => (
  <PagedCardGroup
    items={removals}
    renderRow={(removal, position) => (
      <Card
        key={removal.name}
        testID="removal-row"
        accessible
        style={styles.row}
        {...position}
      >
        <AppText variant="codeStrong" numberOfLines={2} style={styles.name}>
          {removal.name}
        </AppText>
        {!removal.name.includes(removal.family) && (
          <AppText variant="caption" color="mutedText">
            {removal.family}
          </AppText>
        )}
      </Card>
    )}
  />
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  name: { flexShrink: 1 },
});
