import { StyleSheet, View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { TextButton } from '../ui/TextButton';

interface NoticeCardProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  actionLabel: string;
  onPress: () => void;
}

/** A compact card with one action, shown above a list. */
export const NoticeCard = ({
  icon,
  color = 'primary',
  title,
  message,
  actionLabel,
  onPress,
}: NoticeCardProps) => {
  const isNarrow = useIsNarrowLayout();
  const action = <TextButton label={actionLabel} onPress={onPress} />;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile name={icon} color={color} shape="small" />
        <View style={styles.text}>
          <AppText variant="captionStrong">{title}</AppText>
          <AppText variant="caption" color="mutedText">
            {message}
          </AppText>
        </View>
        {!isNarrow && action}
      </View>
      {isNarrow && <View style={styles.stackedAction}>{action}</View>}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginTop: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  stackedAction: { alignItems: 'flex-end', marginBottom: -spacing.sm },
});
