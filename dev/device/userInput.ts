import { useDeviceStore } from './deviceStore';
import { addPhotos, type NewPhoto } from './photoStore';
import { useSessionStore } from './sessionStore';

export function copyText(clipboardText: string): void {
  useDeviceStore.setState({ clipboardText });
  useSessionStore.setState({ hasUnseenInput: true });
}

export async function takeScreenshots(
  screenshots: Omit<NewPhoto, 'createdAtMs'>[],
): Promise<void> {
  // The last screenshot is the newest, and none is dated in the future.
  const firstCreatedAtMs = Date.now() - screenshots.length + 1;
  await addPhotos(
    screenshots.map((screenshot, index) => ({
      ...screenshot,
      createdAtMs: firstCreatedAtMs + index,
    })),
  );
  useSessionStore.setState({ hasUnseenInput: true });
}
