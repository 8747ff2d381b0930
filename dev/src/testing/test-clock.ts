import type { Clock } from '@paraph/server/infrastructure/clock';

/** Runs at the speed of the system clock from the time that it was set to, so that timestamps keep their order. */
export class TestClock implements Clock {
  private readonly initialOffsetMs: number;
  private offsetMs: number;

  /** Without `startTime` it agrees with the system clock. */
  constructor(startTime?: string) {
    this.initialOffsetMs = startTime ? Date.parse(startTime) - Date.now() : 0;
    this.offsetMs = this.initialOffsetMs;
  }

  getCurrentTime(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(time: Date | string): void {
    this.offsetMs = new Date(time).getTime() - Date.now();
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  resetTime(): void {
    this.offsetMs = this.initialOffsetMs;
  }
}
