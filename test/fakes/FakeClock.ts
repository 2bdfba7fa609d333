export class FakeClock {
  /** Local noon, so that nearby times fall on the same day in every time zone. */
  timeMs = new Date(2027, 2, 12, 12).getTime();

  getTimeMs = () => this.timeMs;

  advance(durationMs: number) {
    this.timeMs += durationMs;
  }
}
