import { captureWarnings } from '../../../test/usecases/captureWarnings';
import { holdNextCall } from '../../../test/usecases/holdNextCall';
import { BOOKING_TEXT, CODE, PHONE } from '../../../test/usecases/samples';
import {
  launchApp,
  waitUntilIdle,
  type TestApp,
} from '../../../test/usecases/TestApp';
import { updateSetting } from '../updateSetting';
import { RECOGNITION_TIMEOUT_MS } from './recognizeCapture';
import { retryCapture } from './retryCapture';

const warnings = captureWarnings();
let app: TestApp;
let device: TestApp['device'];
let recognize: jest.Mock;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchApp();
  device = app.device;
  recognize = device.textRecognizer.recognize;
});

afterEach(() => jest.useRealTimers());

const getProgress = () => app.dependencies.importStore.getState().progress;

async function exceedTimeout() {
  jest.advanceTimersByTime(RECOGNITION_TIMEOUT_MS);
  await waitUntilIdle();
}

async function retryNewestCapture() {
  const [capture] = await app.listCaptures();
  await retryCapture(app.dependencies, capture.id);
}

it('stores the text and its items', async () => {
  await app.captureAndReopen(BOOKING_TEXT);
  expect(await app.listCaptures()).toMatchObject([
    { status: 'done', text: BOOKING_TEXT },
  ]);
  expect(await app.listEntries()).toMatchObject([
    { kind: 'confirmation', value: CODE, label: 'Booking ref' },
    { kind: 'phone', value: PHONE, normalized: '+15550102288' },
  ]);
});

it('resolves a national number with the device region', async () => {
  await app.captureAndReopen('Call (415) 555-0187');
  expect(await app.listEntries()).toMatchObject([
    { normalized: '+14155550187' },
  ]);
});

it.each(['', ' \n '])('stores the text %j as empty', async text => {
  await app.captureAndReopen(text);
  expect(await app.listCaptures()).toMatchObject([
    { status: 'empty', text: '' },
  ]);
});

it('does not read a capture twice', async () => {
  await app.captureAndReopen(BOOKING_TEXT, '');
  await retryNewestCapture();
  await app.launch();
  expect(recognize).toHaveBeenCalledTimes(2);
});

describe('the queue', () => {
  it('reads one image at a time, even after further opens', async () => {
    holdNextCall(recognize);
    await app.captureAndReopen('first', 'second');
    await app.captureAndReopen('third');
    expect(recognize).toHaveBeenCalledTimes(1);
  });

  it('reads the newest next, including one imported meanwhile', async () => {
    const recognition = holdNextCall(recognize);
    await app.captureAndReopen('first', 'second');
    await app.captureAndReopen('third');
    await recognition.resolve({ text: 'second' });
    expect(recognize.mock.calls.flat()).toEqual([
      'photo://asset-2',
      'photo://asset-3',
      'photo://asset-1',
    ]);
  });

  it('reads a first attempt before the retry of a newer image', async () => {
    recognize.mockRejectedValueOnce(new Error());
    await app.captureAndReopen('failing');
    device.photoLibrary.addScreenshot('older', {
      createdAtMs: device.clock.timeMs - 5000,
    });
    await app.reopen();
    expect(recognize).toHaveBeenNthCalledWith(2, 'photo://asset-2');
  });

  it('publishes its progress until it ends', async () => {
    const first = holdNextCall(recognize);
    const second = holdNextCall(recognize);
    await app.captureAndReopen('first', 'second');
    expect(getProgress()).toEqual({ position: 1, totalCount: 2 });
    await first.resolve({ text: '' });
    expect(getProgress()).toEqual({ position: 2, totalCount: 2 });
    await second.resolve({ text: '' });
    expect(getProgress()).toBeNull();
  });
});

describe('a recognizer that throws', () => {
  it('fails that capture and continues with the next', async () => {
    recognize.mockRejectedValueOnce(new Error());
    await app.captureAndReopen('first', 'second');
    expect(app.listAttempts()).toEqual([
      ['failed', 1],
      ['done', 0],
    ]);
  });

  it('counts a synchronous throw too', async () => {
    recognize.mockImplementationOnce(() => {
      throw new Error();
    });
    await app.captureAndReopen('note');
    expect(app.listAttempts()).toEqual([['failed', 1]]);
  });

  it('logs none of the error message', async () => {
    recognize.mockRejectedValueOnce(new Error(BOOKING_TEXT));
    await app.captureAndReopen(BOOKING_TEXT);
    expect(warnings).toEqual(['recognizeAsset failed with Error']);
  });

  it('is called again on the next open', async () => {
    recognize.mockRejectedValueOnce(new Error());
    await app.captureAndReopen('note');
    await app.reopen();
    expect(app.listAttempts()).toEqual([['done', 0]]);
  });

  describe('on every open', () => {
    beforeEach(async () => {
      recognize.mockRejectedValue(new Error());
      await app.captureAndReopen('note');
      for (let openCount = 0; openCount < 4; openCount += 1) {
        await app.reopen();
      }
    });

    it('gets three automatic attempts', () => {
      expect(recognize).toHaveBeenCalledTimes(3);
      expect(app.listAttempts()).toEqual([['failed', 3]]);
    });

    it('gets one more attempt for each manual retry', async () => {
      await retryNewestCapture();
      await app.reopen();
      expect(recognize).toHaveBeenCalledTimes(4);
      expect(app.listAttempts()).toEqual([['failed', 3]]);
    });

    it('can succeed on a manual retry', async () => {
      recognize.mockResolvedValue({ text: BOOKING_TEXT });
      await retryNewestCapture();
      expect(await app.listValues()).toEqual([CODE, PHONE]);
    });
  });
});

describe('a recognizer that hangs', () => {
  it('times out, and the next capture is read', async () => {
    holdNextCall(recognize);
    await app.captureAndReopen('first', 'second');
    await exceedTimeout();
    expect(app.listAttempts()).toEqual([
      ['failed', 1],
      ['done', 0],
    ]);
  });

  it('has its late result discarded', async () => {
    const recognition = holdNextCall(recognize);
    await app.captureAndReopen('note');
    await exceedTimeout();
    await app.reopen();
    await recognition.resolve({ text: BOOKING_TEXT });
    expect(await app.listTexts()).toEqual(['note']);
    expect(await app.listValues()).toEqual([]);
  });
});

describe('a process that ends during recognition', () => {
  it('resumes on the next launch, even with auto-import off', async () => {
    holdNextCall(recognize);
    await app.captureAndReopen('first', 'second');
    await updateSetting(app.dependencies, 'autoImport', false);
    await app.launch();
    expect(await app.listTexts()).toEqual(['second', 'first']);
  });

  it('gives up on the image after three launches', async () => {
    recognize.mockReturnValue(new Promise(() => {}));
    device.photoLibrary.addScreenshot('note');
    for (let launchCount = 0; launchCount < 4; launchCount += 1) {
      await app.launch();
    }
    expect(recognize).toHaveBeenCalledTimes(3);
    expect(app.listAttempts()).toEqual([['failed', 3]]);
  });
});

describe('suspension', () => {
  let recognition: ReturnType<typeof holdNextCall>;

  beforeEach(async () => {
    recognition = holdNextCall(recognize);
    await app.captureAndReopen('first', 'second');
    device.lifecycle.emit('inactive', 'background');
    await waitUntilIdle();
  });

  it('uncounts the attempt before the system can end the process', () => {
    expect(app.listAttempts()).toEqual([
      ['pending', 0],
      ['pending', 0],
    ]);
  });

  it('does not count an error', async () => {
    await recognition.reject();
    expect(app.listAttempts()).toEqual([
      ['pending', 0],
      ['pending', 0],
    ]);
  });

  it('keeps a result, and starts no other capture', async () => {
    await recognition.resolve({ text: 'second' });
    expect(app.listAttempts()).toEqual([
      ['done', 0],
      ['pending', 0],
    ]);
  });

  it('reads the image again when the timeout fires on resume', async () => {
    device.lifecycle.emit('active');
    await exceedTimeout();
    expect(await app.listTexts()).toEqual(['second', 'first']);
  });
});

describe('lost photo access', () => {
  async function changeAccessDuringRecognition(access, isSelected = false) {
    const recognition = holdNextCall(recognize);
    device.photoLibrary.addScreenshot('note', { isSelected });
    await app.reopen();
    device.photoLibrary.access = access;
    await recognition.reject();
  }

  it('is not an attempt', async () => {
    await changeAccessDuringRecognition('denied');
    await app.reopen();
    expect(app.listAttempts()).toEqual([['pending', 0]]);
  });

  it.each(['denied', 'limited'])(
    'resumes when %s access is full again',
    async access => {
      await changeAccessDuringRecognition(access);
      for (let openCount = 0; openCount < 3; openCount += 1) {
        await app.reopen();
      }
      device.photoLibrary.access = 'full';
      await app.reopen();
      expect(await app.listTexts()).toEqual(['note']);
    },
  );

  it('does not excuse a photo that limited access includes', async () => {
    await changeAccessDuringRecognition('limited', true);
    expect(app.listAttempts()).toEqual([['failed', 1]]);
  });
});
