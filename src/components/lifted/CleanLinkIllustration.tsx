import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/AppearanceProvider';
import { spacing } from '../../theme/metrics';
import { toTint, type ColorPalette } from '../../theme/palettes';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

const FIXED_TEXT = { allowFontScaling: false, numberOfLines: 1 };

export const CleanLinkIllustration = () => {
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={styles.illustration}>
      <Card style={styles.original}>
        <AppText variant="codeCaption" color="secondaryText" {...FIXED_TEXT}>
          shop.example/item
          <AppText variant="codeCaption" color="danger" style={styles.tracker}>
            ?fbclid=Iw
          </AppText>
        </AppText>
      </Card>
      <Icon name="arrow-down" color="primary" />
      <Card style={styles.cleaned}>
        <IconTile name="checkmark" color="success" />
        <AppText variant="longValue" {...FIXED_TEXT}>
          shop.example/item
        </AppText>
      </Card>
    </View>
  );
};

const createStyles = (palette: ColorPalette) =>
  StyleSheet.create({
    illustration: {
      alignItems: 'center',
      gap: spacing.md,
      width: '100%',
      maxWidth: 300,
      paddingVertical: spacing.lg,
    },
    original: { padding: spacing.lg, transform: [{ rotate: '-3deg' }] },
    tracker: {
      textDecorationLine: 'line-through',
      backgroundColor: toTint(palette.danger),
    },
    cleaned: {
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
      boxShadow: `0 12px 28px ${toTint(palette.primary)}`,
    },
  });
