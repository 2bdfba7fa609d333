import { addPhoto, device, resetDevice } from '../../../test/deviceDoubles';
import { getPhotoUri } from '../../../test/deviceDoubles/deviceState';
import { textRecognizer } from './textRecognizer';

function createLine(text, top) {
  return { text, left: 40, top, width: 300, height: 40 };
}

beforeEach(async () => {
  await resetDevice();
  device.photoAccess = 'full';
});

test('returns the lines in reading order', async () => {
  const photo = addPhoto({
    lines: [createLine('K7QX2M', 150), createLine('Booking ref', 100)],
  });

  expect(await textRecognizer.recognize(getPhotoUri(photo))).toEqual({
    text: 'Booking ref\nK7QX2M',
  });
});

test('returns empty text for an image without text', async () => {
  const uri = getPhotoUri(addPhoto());

  expect(await textRecognizer.recognize(uri)).toEqual({ text: '' });
});

test('rejects for a deleted photo', async () => {
  const uri = getPhotoUri(addPhoto());
  device.photos = [];

  await expect(textRecognizer.recognize(uri)).rejects.toThrow('No photo');
});
