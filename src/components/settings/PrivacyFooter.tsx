import { StyleSheet, View } from 'react-native';
import { displayName, version } from '../../../app.json';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';

export const PrivacyFooter = () => (
  <View style={styles.footer}>
    <IconTile name="lock-closed" color="success" />
    <AppText variant="bodyStrong" style={styles.statement}>
      Nothing leaves this device.
    </AppText>
    <AppText variant="caption" color="mutedText">
      {displayName} {version}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  footer: { alignItems: 'center', paddingTop: spacing.xl },
  statement: { marginTop: spacing.sm, textAlign: 'center' },
});
