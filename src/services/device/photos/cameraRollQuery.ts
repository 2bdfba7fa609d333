import {
  CameraRoll,
  type GetPhotosParams,
  type PhotoIdentifier,
} from '@react-native-camera-roll/camera-roll';
import type { ScreenshotAsset } from '../../PhotoLibrary';

export type PhotoNode = PhotoIdentifier['node'];

export type PhotoFilter = Partial<
  Pick<GetPhotosParams, 'first' | 'fromTime' | 'toTime' | 'groupName'>
>;

/** `first` is a required parameter; this value exceeds any library's size. */
const UNLIMITED_COUNT = 1_000_000;

/**
 * Reads every match in one call. Paging loses photos when the library changes
 * between pages: the iOS cursor is an asset that can be deleted, and the
 * Android cursor is a row offset.
 */
export async function queryPhotos(filter: PhotoFilter): Promise<PhotoNode[]> {
  const { edges } = await CameraRoll.getPhotos({
    assetType: 'Photos',
    first: UNLIMITED_COUNT,
    // Without `include`, iOS loads every optional field of every photo, and
    // raises a native exception for a photo that was synced from a computer.
    include: [],
    ...filter,
  });
  return edges.map(edge => edge.node);
}

/**
 * `fromTime` is exclusive and truncated to whole seconds, so the filter starts
 * one second before `sinceMs`. The library ignores a `fromTime` of 0.
 */
export function createSinceFilter(sinceMs: number): PhotoFilter {
  return { fromTime: Math.max(0, sinceMs - 1000) };
}

/** Converts `nodes` to assets, newest first. `timestamp` is in fractional seconds. */
export function toSortedAssets(nodes: PhotoNode[]): ScreenshotAsset[] {
  return nodes
    .map(({ id, timestamp }) => ({
      id,
      createdAtMs: Math.round(timestamp * 1000),
    }))
    .sort((first, second) => second.createdAtMs - first.createdAtMs);
}
