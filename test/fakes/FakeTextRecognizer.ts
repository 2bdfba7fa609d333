import type { FakePhotoLibrary } from './FakePhotoLibrary';

/** Returns a screenshot's canned text, and rejects for one that the app cannot see. */
export class FakeTextRecognizer {
  constructor(private photoLibrary: FakePhotoLibrary) {}

  recognize = jest.fn(async (uri: string) => {
    const screenshot = this.photoLibrary
      .listVisible()
      .find(({ id }) => this.photoLibrary.getImageUri(id) === uri);
    if (!screenshot) {
      throw new Error(`No visible screenshot has uri ${uri}.`);
    }
    return { text: screenshot.text };
  });
}
