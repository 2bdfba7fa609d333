import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/metrics';
import { ToastArea } from '../toast/ToastArea';
import { ScreenFrame } from './ScreenFrame';
import { TitleBar } from './TitleBar';

interface StackLayoutProps {
  title: string;
  actions?: ReactNode;
  /** Stays at the bottom, below any toast. */
  footer?: ReactNode;
  /** False when `children` scroll by themselves. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The layout of a screen that is pushed over the tabs. */
export const StackLayout = ({
  title,
  actions,
  footer,
  isScrollable = true,
  children,
}: StackLayoutProps) => {
  const insets = useSafeAreaInsets();
  const contentInset = footer ? 0 : insets.bottom;
  const footerInset = Math.max(insets.bottom, spacing.lg);

  return (
    <ScreenFrame>
      <TitleBar title={title} actions={actions} />
      <ToastArea bottomInset={contentInset}>
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: contentInset + spacing.xl },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </ToastArea>
      {footer && (
        <View style={[styles.footer, { paddingBottom: footerInset }]}>
          {footer}
        </View>
      )}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
