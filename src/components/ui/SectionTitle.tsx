import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';

export const SectionTitle = ({ children }: { children: string }) => (
  <AppText
    role="heading"
    variant="captionStrong"
    color="mutedText"
    style={styles.title}
  >
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
