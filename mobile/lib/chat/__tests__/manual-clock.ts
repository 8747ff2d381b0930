import type { CancelTimer, Clock } from '../scheduling';

interface Timer {
  dueTimeMs: number;
  callback: () => void;
}

export class ManualClock implements Clock {
  readonly timers = new Set<Timer>();
  private timeMs = Date.parse('2027-01-08T09:00:00.000Z');

  getCurrentTime(): Date {
    return new Date(this.timeMs);
  }

  startTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer = { dueTimeMs: this.timeMs + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  advanceTime(durationMs: number): void {
    this.timeMs += durationMs;
    for (const timer of [...this.timers]) {
      if (timer.dueTimeMs <= this.timeMs && this.timers.delete(timer)) timer.callback();
    }
  }
}
