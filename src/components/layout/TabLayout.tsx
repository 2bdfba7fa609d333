import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, spacing } from '../../theme/metrics';
import { ToastArea } from '../toast/ToastArea';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ScreenFrame } from './ScreenFrame';

interface TabLayoutProps {
  title: string;
  /** Shown in the title bar, before the Settings button. */
  status?: ReactNode;
  children: ReactNode;
}

export const TabLayout = ({ title, status, children }: TabLayoutProps) => {
  const navigation = useNavigation();
  return (
    <ScreenFrame>
      <View style={styles.bar}>
        <AppText
          role="heading"
          variant="largeTitle"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {status}
        <IconButton
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        >
          <Icon name="settings-outline" />
        </IconButton>
      </View>
      <ToastArea bottomInset={0}>{children}</ToastArea>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg + spacing.xs,
    paddingEnd: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
