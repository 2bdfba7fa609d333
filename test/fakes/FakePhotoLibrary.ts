import type { SystemPhotoAccess } from '../../src/services/PhotoLibrary';
import type { FakeClock } from './FakeClock';

interface FakeScreenshot {
  id: string;
  createdAtMs: number;
  /** What `FakeTextRecognizer` reads in the image. */
  text: string;
  /** Whether limited access includes the screenshot. */
  isSelected: boolean;
}

export class FakePhotoLibrary {
  access: SystemPhotoAccess = 'full';
  /** The access that answering the system prompt leads to. */
  promptAnswer: SystemPhotoAccess = 'full';
  screenshots: FakeScreenshot[] = [];
  private screenshotCount = 0;

  constructor(private clock: FakeClock) {}

  getAccess = jest.fn(async () => this.access);

  requestAccess = jest.fn(async () => {
    this.access = this.promptAnswer;
  });

  manageSelection = jest.fn().mockResolvedValue(undefined);

  listNewestScreenshots = jest.fn(async (count: number) =>
    this.listVisible().slice(0, count),
  );

  listScreenshotsSince = jest.fn(async (sinceMs: number) =>
    this.listVisible().filter(({ createdAtMs }) => createdAtMs >= sinceMs),
  );

  getImageUri = (assetId: string) => `photo://${assetId}`;

  /** Takes a screenshot one second from now, and advances the clock to then. */
  addScreenshot(text: string, overrides: Partial<FakeScreenshot> = {}) {
    this.clock.advance(1000);
    this.screenshotCount += 1;
    const screenshot = {
      id: `asset-${this.screenshotCount}`,
      createdAtMs: this.clock.timeMs,
      text,
      isSelected: false,
      ...overrides,
    };
    this.screenshots.push(screenshot);
    return screenshot;
  }

  /** Newest first. Without access it is empty, as on Android. */
  listVisible() {
    return this.screenshots
      .filter(
        ({ isSelected }) =>
          this.access === 'full' || (this.access === 'limited' && isSelected),
      )
      .sort((left, right) => right.createdAtMs - left.createdAtMs);
  }
}
