export class FakeClipboard {
  hasPastePrompt = true;
  isPasteAllowed = true;
  text = '';

  readText = jest.fn(async () => (this.isPasteAllowed ? this.text : null));

  writeText = jest.fn((text: string) => {
    this.text = text;
  });
}
