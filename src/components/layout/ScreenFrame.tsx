import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../../context/AppearanceProvider';
import { MAX_CONTENT_WIDTH } from '../../theme/metrics';
import type { ColorPalette } from '../../theme/palettes';

/** The background and the centred column, clear of the status bar, cutouts and the keyboard. */
export const ScreenFrame = ({ children }: { children?: ReactNode }) => {
  const styles = useThemedStyles(createStyles);
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={styles.column}>{children}</View>
    </KeyboardAvoidingView>
  );
};

const createStyles = (palette: ColorPalette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.background },
    column: {
      flex: 1,
      alignSelf: 'center',
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
    },
  });
