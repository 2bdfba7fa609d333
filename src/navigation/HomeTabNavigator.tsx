import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RenderErrorBoundary } from '../components/layout/RenderErrorBoundary';
import { Icon, type IconName } from '../components/ui/Icon';
import { usePalette } from '../context/AppearanceProvider';
import { useDependencies } from '../context/DependenciesContext';
import { CapturesScreen } from '../screens/CapturesScreen';
import { LiftedScreen } from '../screens/LiftedScreen';
import { typography } from '../theme/typography';
import type { TabRouteParams } from '../types/navigation';
import type { TabName } from '../types/settings';
import { updateSetting } from '../usecases/updateSetting';
import { logError } from '../utils/logError';

const TAB_BAR_HEIGHT = 56;

const Tabs = createBottomTabNavigator<TabRouteParams>();

function createTabOptions(
  activeIcon: IconName,
  inactiveIcon: IconName,
): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? activeIcon : inactiveIcon}
        color={focused ? 'primary' : 'mutedText'}
      />
    ),
  };
}

export const HomeTabNavigator = () => {
  const dependencies = useDependencies();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const getLastTab = () => dependencies.settingsStore.getState().lastTab;

  function handleFocus(tabName: TabName): void {
    if (tabName !== getLastTab()) {
      updateSetting(dependencies, 'lastTab', tabName).catch(error =>
        logError('updateSetting', error),
      );
    }
  }

  return (
    <Tabs.Navigator
      initialRouteName={getLastTab()}
      screenListeners={({ route }) => ({
        focus: () => handleFocus(route.name),
      })}
      screenLayout={({ children }) => (
        <RenderErrorBoundary>{children}</RenderErrorBoundary>
      )}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.mutedText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen
        name="Lifted"
        component={LiftedScreen}
        options={createTabOptions('sparkles', 'sparkles-outline')}
      />
      <Tabs.Screen
        name="Captures"
        component={CapturesScreen}
        options={createTabOptions('images', 'images-outline')}
      />
    </Tabs.Navigator>
  );
};

const styles = StyleSheet.create({
  label: typography.badge,
});
