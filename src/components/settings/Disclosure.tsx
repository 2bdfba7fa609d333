import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** The current value and the chevron of a row that leads elsewhere. */
export const Disclosure = ({ value }: { value?: string }) => (
  <View style={styles.row}>
    {value && <AppText color="mutedText">{value}</AppText>}
    <Icon name="chevron-forward" color="mutedText" size="md" />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
