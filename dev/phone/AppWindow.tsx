import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type Rect,
} from 'react-native-safe-area-context';
import { App } from '../../App';
import type { PlatformServices } from '../../src/services/PlatformServices';
import { useSessionStore } from '../device/sessionStore';
import { useSystemUiStore } from '../device/systemUi';

interface AppWindowProps {
  services: PlatformServices;
  topInset: number;
  bottomInset: number;
}

const MemoizedApp = memo(App);

/** Mounts the app while its process runs, inside the frame's safe area. */
export const AppWindow = ({
  services,
  topInset,
  bottomInset,
}: AppWindowProps) => {
  const appStatus = useSessionStore(state => state.appStatus);
  const hasOverlay = useSystemUiStore(state => state.overlay !== null);
  const [frame, setFrame] = useState<Rect | null>(null);
  const insets = useMemo(
    () => ({ top: topInset, right: 0, bottom: bottomInset, left: 0 }),
    [topInset, bottomInset],
  );

  return (
    <div className="app-window" inert={appStatus !== 'active' || hasOverlay}>
      <View
        style={styles.root}
        onLayout={event => setFrame(event.nativeEvent.layout)}
      >
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={insets}>
            {frame && appStatus !== 'closed' && (
              <MemoizedApp services={services} />
            )}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
    </div>
  );
};

const styles = StyleSheet.create({ root: { flex: 1 } });
