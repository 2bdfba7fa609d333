import { useSessionStore } from '../device/sessionStore';
import { Icon } from '../ui/Icon';

export const StatusBar = ({ height }: { height: number }) => (
  <div className="status-bar" style={{ height }}>
    <span aria-hidden>9:41</span>
    <span className="camera-island" />
    <button
      className="panel-opener"
      aria-label="Open device controls"
      onClick={() => useSessionStore.setState({ isPanelOpen: true })}
    >
      <span>
        <Icon name="options" />
        Device
      </span>
    </button>
    <span className="status-icons">
      <Icon name="cellular" />
      <Icon name="wifi" />
      <Icon name="battery-full" />
    </span>
  </div>
);
