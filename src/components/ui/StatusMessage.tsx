import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';

interface StatusMessageProps {
  illustration: ReactNode;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A centred explanation of an empty or failed state, with what to do next. */
export const StatusMessage = ({
  illustration,
  title,
  message,
  action,
}: StatusMessageProps) => (
  <View style={styles.container}>
    {illustration}
    <AppText role="heading" variant="title" style={styles.title}>
      {title}
    </AppText>
    <AppText color="mutedText" style={styles.message}>
      {message}
    </AppText>
    {action && (
      <Button
        label={action.label}
        onPress={action.onPress}
        style={styles.action}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  title: { marginTop: spacing.xl, textAlign: 'center' },
  message: { maxWidth: 300, marginTop: spacing.sm, textAlign: 'center' },
  action: { width: '100%', maxWidth: 300, marginTop: spacing.xl },
});
