import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchTarget } from './TouchTarget';

interface IconButtonProps {
  label: string;
  onPress: () => void;
  children: ReactNode;
}

export const IconButton = ({ label, onPress, children }: IconButtonProps) => (
  <TouchTarget aria-label={label} onPress={onPress} style={styles.button}>
    {children}
  </TouchTarget>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
