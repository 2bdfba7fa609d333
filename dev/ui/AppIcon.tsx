import iconUrl from '../../src/assets/icon/icon.svg';

export const APP_ICON_URL = iconUrl;

export const AppIcon = () => (
  <img className="app-icon" src={APP_ICON_URL} alt="" />
);
