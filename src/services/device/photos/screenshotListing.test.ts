import {
  addPhoto,
  device,
  isIos,
  resetDevice,
} from '../../../../test/deviceDoubles';
import { androidPhotoLibrary } from './androidPhotoLibrary';
import { queryPhotos } from './cameraRollQuery';
import { iosPhotoLibrary } from './iosPhotoLibrary';

const photoLibrary = isIos ? iosPhotoLibrary : androidPhotoLibrary;
const NOON_MS = Date.UTC(2027, 0, 10, 12);

function toAsset({ id, createdAtMs }) {
  return { id, createdAtMs };
}

function addPhotos(count, isScreenshot) {
  return Array.from({ length: count }, () =>
    addPhoto({ createdAtMs: NOON_MS + device.photos.length, isScreenshot }),
  );
}

beforeEach(async () => {
  await resetDevice();
  device.photoAccess = 'full';
});

test('lists the newest screenshots first, in milliseconds', async () => {
  const [, second, third] = addPhotos(3, true);

  expect(await photoLibrary.listNewestScreenshots(2)).toEqual(
    [third, second].map(toAsset),
  );
});

test('finds a screenshot behind 2,000 newer photos', async () => {
  const [screenshot] = addPhotos(1, true);
  addPhotos(2000, false);

  expect(await photoLibrary.listNewestScreenshots(30)).toEqual([
    toAsset(screenshot),
  ]);
});

test.each([0, 1, 999])(
  'includes sinceMs and excludes the millisecond before it, %i ms into a second',
  async offsetMs => {
    const sinceMs = NOON_MS + offsetMs;
    addPhoto({ createdAtMs: sinceMs - 1 });
    const screenshot = addPhoto({ createdAtMs: sinceMs });

    expect(await photoLibrary.listScreenshotsSince(sinceMs)).toEqual([
      toAsset(screenshot),
    ]);
  },
);

test('lists every screenshot once, and no photo, since the epoch', async () => {
  const screenshots = addPhotos(1200, true);
  addPhotos(5, false);

  expect(await photoLibrary.listScreenshotsSince(0)).toEqual(
    screenshots.reverse().map(toAsset),
  );
});

test('builds the URI that camera-roll reports', async () => {
  addPhoto();
  const [photo] = await queryPhotos({});

  expect(photoLibrary.getImageUri(photo.id)).toBe(photo.image.uri);
});

if (isIos) {
  test('loads no location, album or file name', async () => {
    addPhoto();

    await photoLibrary.listNewestScreenshots(30);

    expect(device.loadedPhotoFields).toEqual([]);
  });
} else {
  test.each(['Screenshots', 'ScreenCapture', 'screen_shots', '截屏'])(
    'reads the album %s',
    async albumTitle => {
      const screenshot = addPhoto({ albumTitle });

      expect(await photoLibrary.listNewestScreenshots(30)).toEqual([
        toAsset(screenshot),
      ]);
    },
  );

  test('sorts by the time taken, not by the time added', async () => {
    const newest = addPhoto({ createdAtMs: NOON_MS });
    addPhoto({ createdAtMs: NOON_MS - 1, dateAddedSeconds: NOON_MS });

    expect(await photoLibrary.listNewestScreenshots(1)).toEqual([
      toAsset(newest),
    ]);
  });

  test.each([
    [null, NOON_MS],
    [0, NOON_MS],
    [0, 0],
  ])(
    'lists a screenshot whose DATE_TAKEN is %p once since %i',
    async (dateTakenMs, sinceMs) => {
      const screenshot = addPhoto({ createdAtMs: NOON_MS, dateTakenMs });

      expect(await photoLibrary.listScreenshotsSince(sinceMs)).toEqual([
        toAsset(screenshot),
      ]);
    },
  );
}
