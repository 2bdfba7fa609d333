import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { RenderErrorBoundary } from './src/components/layout/RenderErrorBoundary';
import { ScreenFrame } from './src/components/layout/ScreenFrame';
import { AppearanceProvider } from './src/context/AppearanceProvider';
import { CallSupportProvider } from './src/context/CallSupportProvider';
import { CurrentTimeProvider } from './src/context/CurrentTimeProvider';
import { DependenciesContext } from './src/context/DependenciesContext';
import { ToastProvider } from './src/context/ToastProvider';
import { useStartup } from './src/hooks/useStartup';
import { AppNavigator } from './src/navigation/AppNavigator';
import { StartupErrorScreen } from './src/screens/StartupErrorScreen';
import type { PlatformServices } from './src/services/PlatformServices';
import type { Dependencies } from './src/usecases/createDependencies';

const StartedApp = ({ dependencies }: { dependencies: Dependencies }) => {
  const themeMode = useStore(dependencies.settingsStore, state => state.theme);
  return (
    <AppearanceProvider appearance={dependencies.appearance} mode={themeMode}>
      <RenderErrorBoundary>
        <DependenciesContext value={dependencies}>
          <CurrentTimeProvider>
            <CallSupportProvider>
              <ToastProvider>
                <AppNavigator />
              </ToastProvider>
            </CallSupportProvider>
          </CurrentTimeProvider>
        </DependenciesContext>
      </RenderErrorBoundary>
    </AppearanceProvider>
  );
};

/** The entry point supplies `services` and the safe-area contexts. */
export const App = ({ services }: { services: PlatformServices }) => {
  const { startup, retryStartup } = useStartup(services);
  return (
    <GestureHandlerRootView style={styles.root}>
      {startup.status === 'ready' ? (
        <StartedApp dependencies={startup.dependencies} />
      ) : (
        <AppearanceProvider appearance={services.appearance}>
          {startup.status === 'failed' ? (
            <StartupErrorScreen
              needsUpdate={startup.needsUpdate}
              onRetry={retryStartup}
            />
          ) : (
            <ScreenFrame />
          )}
        </AppearanceProvider>
      )}
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});
