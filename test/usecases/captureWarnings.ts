/** Collects what `logError` writes during each test of the file, in place of printing it. */
export function captureWarnings() {
  const warnings: string[] = [];
  let spy: jest.SpyInstance;
  beforeEach(() => {
    warnings.length = 0;
    spy = jest.spyOn(console, 'warn').mockImplementation((...parts) => {
      warnings.push(parts.join(' '));
    });
  });
  afterEach(() => spy.mockRestore());
  return warnings;
}
