/** Importing this file fails each test that leaves a console warning or error unread. */

let messages: string[] = [];

function recordMessage(...values: unknown[]): void {
  messages.push(values.map(String).join(' '));
}

/** Returns the warnings and errors logged so far, and marks them as expected. */
export function takeLoggedMessages(): string[] {
  const loggedMessages = messages;
  messages = [];
  return loggedMessages;
}

/** Asserts that the app has logged at least one failed operation, and nothing else. */
export function expectLoggedFailure(): void {
  const loggedMessages = takeLoggedMessages();
  expect(loggedMessages).not.toEqual([]);
  loggedMessages.forEach(message =>
    expect(message).toMatch(/^\S+ failed with \w+$/),
  );
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
});

afterEach(() => {
  expect(takeLoggedMessages()).toEqual([]);
});
