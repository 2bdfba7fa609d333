import { useIsFocused } from '@react-navigation/native';
import {
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useToasts, type Toast } from '../../context/ToastProvider';
import { spacing } from '../../theme/metrics';
import { ToastCard } from './ToastCard';

/** The height of the band at the bottom of the area that toasts can cover. */
const COVERED_HEIGHT = 150;

/** A toast that appears this soon after a touch is taken to answer it. */
const TOUCH_RESPONSE_MS = 3_000;

interface ToastStackProps {
  toasts: Toast[];
  bottomInset: number;
  coveredTouchTimeMs: RefObject<number>;
}

const ToastStack = ({
  toasts,
  bottomInset,
  coveredTouchTimeMs,
}: ToastStackProps) => {
  // The edge is chosen when a toast arrives, so Undo never moves under a finger.
  const [anchor, setAnchor] = useState({ toastId: 0, isAtTop: false });
  const toastId = toasts[0]?.id ?? 0;
  if (toastId > anchor.toastId) {
    const isAtTop = Date.now() - coveredTouchTimeMs.current < TOUCH_RESPONSE_MS;
    setAnchor({ toastId, isAtTop });
  }

  return (
    <View
      style={[
        styles.stack,
        anchor.isAtTop ? styles.top : { bottom: bottomInset },
      ]}
    >
      {toasts.map(toast => (
        <ToastCard key={toast.id} toast={toast} />
      ))}
    </View>
  );
};

interface ToastAreaProps {
  bottomInset: number;
  children: ReactNode;
}

/** Shows the toasts over the bottom of `children`, or over the top when the control in use is there. */
export const ToastArea = ({ bottomInset, children }: ToastAreaProps) => {
  const toasts = useToasts();
  const isFocused = useIsFocused();
  const content = useRef<ComponentRef<typeof View>>(null);
  const coveredTouchTimeMs = useRef(0);

  /** Observes each touch and declines to become its responder. */
  function handleTouchStart({ nativeEvent }: GestureResponderEvent): boolean {
    const bottom = content.current?.getBoundingClientRect().bottom ?? Infinity;
    const isCovered = nativeEvent.pageY > bottom - bottomInset - COVERED_HEIGHT;
    coveredTouchTimeMs.current = isCovered ? Date.now() : 0;
    return false;
  }

  return (
    <View style={styles.area}>
      <View
        ref={content}
        style={styles.area}
        onStartShouldSetResponderCapture={handleTouchStart}
      >
        {children}
      </View>
      {isFocused && (
        <ToastStack
          toasts={toasts}
          bottomInset={bottomInset}
          coveredTouchTimeMs={coveredTouchTimeMs}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  area: { flex: 1 },
  stack: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    gap: spacing.sm,
    paddingVertical: spacing.md,
    pointerEvents: 'box-none',
  },
  top: { top: 0, flexDirection: 'column-reverse' },
});
