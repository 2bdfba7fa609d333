import { formatDay, formatElapsedTime, getStartOfDayMs } from './formatDate';

function getLocalTimeMs(localDateTime: string): number {
  return new Date(localDateTime).getTime();
}

describe('formatElapsedTime', () => {
  const nowMs = Date.parse('2027-03-12T12:00:00Z');

  test.each([
    ['2027-03-12T13:00:00Z', 'now'],
    ['2027-03-12T11:59:01Z', 'now'],
    ['2027-03-12T11:59:00Z', '1m ago'],
    ['2027-03-12T11:00:01Z', '59m ago'],
    ['2027-03-12T11:00:00Z', '1h ago'],
    ['2027-03-11T12:00:01Z', '23h ago'],
    ['2027-03-11T12:00:00Z', '1d ago'],
    ['2027-03-05T12:00:00Z', '1w ago'],
    ['2027-02-10T12:00:00Z', '1mo ago'],
    ['2025-03-01T12:00:00Z', '2y ago'],
  ])('formats %s as "%s"', (timestamp, expected) => {
    expect(formatElapsedTime(timestamp, nowMs)).toBe(expected);
  });
});

test('getStartOfDayMs returns local midnight', () => {
  expect(getStartOfDayMs(getLocalTimeMs('2027-03-12T23:59'))).toBe(
    getLocalTimeMs('2027-03-12T00:00'),
  );
});

describe('formatDay', () => {
  const nowMs = getLocalTimeMs('2027-03-12T00:30');

  test.each([
    ['2027-03-12T00:00', 'Today'],
    ['2027-03-11T23:59', 'Yesterday'],
    ['2027-03-11T00:00', 'Yesterday'],
  ])('formats %s as "%s"', (localDateTime, expected) => {
    expect(formatDay(getLocalTimeMs(localDateTime), nowMs)).toBe(expected);
  });

  test('formats an earlier day of this year without the year', () => {
    const day = formatDay(getLocalTimeMs('2027-03-10T23:59'), nowMs);

    expect(day).toContain('10');
    expect(day).not.toContain('2027');
  });

  test('formats a day of another year with the year', () => {
    expect(formatDay(getLocalTimeMs('2026-12-31T12:00'), nowMs)).toContain(
      '2026',
    );
  });
});
