import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ScreenFrame } from './ScreenFrame';

/** A whole screen for one message. It needs neither the navigator nor the database. */
export const CenteredLayout = ({ children }: { children: ReactNode }) => (
  <ScreenFrame>
    <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
  </ScreenFrame>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', alignItems: 'center' },
});
