import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Card } from './Card';
import { PlaceholderLines } from './PlaceholderLines';

const CARD_COUNT = 3;

export const LoadingCards = () => (
  <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
    {Array.from({ length: CARD_COUNT }, (_, index) => (
      <Card key={index} style={styles.card}>
        <PlaceholderLines lineCount={2} />
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingTop: spacing.lg },
  card: { padding: spacing.lg },
});
