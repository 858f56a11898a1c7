import {DAY_MS} from '../../rules/calendar';

/** A clock that runs like a real one, and that a test can move. */
export class TestClock {
  private offsetMs = 0;

  readonly now = (): Date => new Date(Date.now() + this.offsetMs);

  set(moment: string): void {
    this.offsetMs = Date.parse(moment) - Date.now();
  }

  advanceDays(days: number): void {
    this.offsetMs += days * DAY_MS;
  }
}
