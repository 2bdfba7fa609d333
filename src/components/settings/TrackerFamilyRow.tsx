import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TrackerFamily } from '../../links/listTrackerFamilies';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Card, type GroupPosition } from '../ui/Card';
import { TouchTarget } from '../ui/TouchTarget';

const COLLAPSED_KEY_COUNT = 6;

interface TrackerFamilyRowProps extends GroupPosition {
  family: TrackerFamily;
  /** Search results show every key, since any of them may be the match. */
  showsAllKeys: boolean;
}

export const TrackerFamilyRow = ({
  family: { name, keys, hosts, isGlobal },
  showsAllKeys,
  ...position
}: TrackerFamilyRowProps) => {
  // The list recycles this component, so the expansion is tied to the name.
  const [expandedName, setExpandedName] = useState<string | null>(null);
  const isExpandable = !showsAllKeys && keys.length > COLLAPSED_KEY_COUNT;
  const isCollapsed = isExpandable && expandedName !== name;
  const shownKeys = isCollapsed ? keys.slice(0, COLLAPSED_KEY_COUNT) : keys;

  const content = (
    <>
      <AppText variant="rowTitle">{name}</AppText>
      {hosts.length > 0 && (
        <AppText
          variant="caption"
          color="mutedText"
          numberOfLines={isCollapsed ? 1 : undefined}
        >
          {isGlobal && 'Some only on '}
          {hosts.join(', ')}
        </AppText>
      )}
      <AppText variant="codeCaption" color="secondaryText">
        {shownKeys.join('  ')}
        {isCollapsed && (
          <AppText variant="captionStrong" color="primary">
            {`   +${keys.length - shownKeys.length}\u00a0more`}
          </AppText>
        )}
      </AppText>
    </>
  );

  return (
    <Card testID="family-row" {...position}>
      {isExpandable ? (
        <TouchTarget
          aria-expanded={!isCollapsed}
          onPress={() => setExpandedName(isCollapsed ? name : null)}
          style={styles.row}
        >
          {content}
        </TouchTarget>
      ) : (
        <View accessible style={styles.row}>
          {content}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
