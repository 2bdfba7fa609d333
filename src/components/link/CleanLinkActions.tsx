import { StyleSheet, View } from 'react-native';
import { useTextActions } from '../../hooks/useTextActions';
import { spacing } from '../../theme/metrics';
import { Button } from '../ui/Button';

export const CleanLinkActions = ({ url }: { url: string }) => {
  const { copyText, openUrl, shareText } = useTextActions();
  return (
    <View style={styles.actions}>
      <Button
        label="Copy clean"
        icon="copy-outline"
        onPress={() => copyText(url)}
      />
      <View style={styles.row}>
        <Button
          label="Open clean"
          icon="open-outline"
          variant="secondary"
          onPress={() => openUrl(url, url)}
          style={styles.half}
        />
        <Button
          label="Share clean"
          icon="share-outline"
          variant="secondary"
          onPress={() => shareText(url)}
          style={styles.half}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  half: { flex: 1, paddingHorizontal: spacing.xs },
});
