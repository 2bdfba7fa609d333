import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';

interface LinkHeadlineProps {
  title: string;
  /** The caption's text. */
  children: ReactNode;
}

export const LinkHeadline = ({ title, children }: LinkHeadlineProps) => (
  <View style={styles.row}>
    <IconTile name="shield-checkmark" color="success" shape="large" />
    <View style={styles.text}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText variant="caption" color="mutedText" numberOfLines={3}>
        {children}
      </AppText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  text: { flex: 1, gap: spacing.xxs },
});
