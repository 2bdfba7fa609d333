import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  MAX_BAR_FONT_SCALE,
  MIN_TARGET_SIZE,
  spacing,
} from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

interface TitleBarProps {
  title: string;
  actions?: ReactNode;
}

export const TitleBar = ({ title, actions }: TitleBarProps) => {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <IconButton label="Back" onPress={() => navigation.goBack()}>
          <Icon name="chevron-back" color="text" />
        </IconButton>
      </View>
      <AppText
        role="heading"
        variant="headline"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, !!actions && styles.actions]}>{actions}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  side: { flex: 1, flexDirection: 'row', minWidth: MIN_TARGET_SIZE },
  actions: { justifyContent: 'flex-end', minWidth: 2 * MIN_TARGET_SIZE },
  title: { flexShrink: 1 },
});
