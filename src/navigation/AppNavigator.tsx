import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { RenderErrorBoundary } from '../components/layout/RenderErrorBoundary';
import { useActiveScheme } from '../context/AppearanceProvider';
import { useForegroundHandler } from '../hooks/useForegroundHandler';
import { AlreadyCleanScreen } from '../screens/AlreadyCleanScreen';
import { CaptureDetailScreen } from '../screens/CaptureDetailScreen';
import { LinkDetailScreen } from '../screens/LinkDetailScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TrackerFamiliesScreen } from '../screens/TrackerFamiliesScreen';
import type { StackRouteParams } from '../types/navigation';
import { createNavigationTheme } from './createNavigationTheme';
import { HomeTabNavigator } from './HomeTabNavigator';

const Stack = createNativeStackNavigator<StackRouteParams>();

export const AppNavigator = () => {
  const scheme = useActiveScheme();
  const theme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  const container = useNavigationContainerRef<StackRouteParams>();

  // Effects run child first, so the navigator is ready before a share needs it.
  useForegroundHandler(container);

  return (
    <NavigationContainer ref={container} theme={theme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children, navigation, route }) => (
          <RenderErrorBoundary
            onBack={route.name === 'Home' ? undefined : navigation.goBack}
          >
            {children}
          </RenderErrorBoundary>
        )}
      >
        <Stack.Screen name="Home" component={HomeTabNavigator} />
        <Stack.Screen name="LinkDetail" component={LinkDetailScreen} />
        <Stack.Screen name="AlreadyClean" component={AlreadyCleanScreen} />
        <Stack.Screen name="CaptureDetail" component={CaptureDetailScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen
          name="TrackerFamilies"
          component={TrackerFamiliesScreen}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
