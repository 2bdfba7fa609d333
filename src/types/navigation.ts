import type { TabName } from './settings';

export type TabRouteParams = Record<TabName, undefined>;

export type StackRouteParams = {
  Home: undefined;
  LinkDetail: { linkId: string };
  /** A shared link with nothing to remove, which has no record. */
  AlreadyClean: { url: string };
  CaptureDetail: { captureId: string };
  Settings: undefined;
  TrackerFamilies: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRouteParams {}
  }
}
