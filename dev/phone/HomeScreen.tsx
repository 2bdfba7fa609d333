import { openApp } from '../device/appProcess';
import { runDeviceAction } from '../device/runDeviceAction';
import { selectIsAppVisible, useSessionStore } from '../device/sessionStore';
import { showOverlay, useSystemUiStore } from '../device/systemUi';
import { AppIcon } from '../ui/AppIcon';
import { Icon } from '../ui/Icon';

export const HomeScreen = () => {
  const isAppVisible = useSessionStore(selectIsAppVisible);
  const hasOverlay = useSystemUiStore(state => state.overlay !== null);

  return (
    <nav
      className="home-screen"
      aria-label="Home screen"
      data-visible={!isAppVisible}
      inert={isAppVisible || hasOverlay}
    >
      <button onClick={() => runDeviceAction(openApp)}>
        <AppIcon />
        Winnow
      </button>
      <button onClick={() => showOverlay({ kind: 'settings' })}>
        <span className="app-icon settings-icon">
          <Icon name="cog" />
        </span>
        Settings
      </button>
    </nav>
  );
};
