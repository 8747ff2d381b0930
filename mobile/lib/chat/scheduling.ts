import { ignoreError } from '@/lib/errors';

export type CancelTimer = () => void;

export interface Clock {
  getCurrentTime(): Date;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  getCurrentTime: () => new Date(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

/** Returns a clock whose timers are all cancelled when `signal` aborts. */
export function createAbortableClock(clock: Clock, signal: AbortSignal): Clock {
  const activeTimers = new Set<CancelTimer>();
  signal.addEventListener('abort', () => activeTimers.forEach((cancelTimer) => cancelTimer()));

  function startTimer(callback: () => void, delayMs: number): CancelTimer {
    const cancelInnerTimer = clock.startTimer(() => {
      activeTimers.delete(cancelTimer);
      callback();
    }, delayMs);
    function cancelTimer(): void {
      activeTimers.delete(cancelTimer);
      cancelInnerTimer();
    }
    activeTimers.add(cancelTimer);
    if (signal.aborted) cancelTimer();
    return cancelTimer;
  }

  return { getCurrentTime: () => clock.getCurrentTime(), startTimer };
}

/** Per key, runs `callback` at once, and merges further calls within `intervalMs` into one run at its end. */
export function throttleCalls<TKey = void>(
  clock: Clock,
  intervalMs: number,
  callback: (key: TKey) => void,
): (key: TKey) => void {
  const throttledKeys = new Set<TKey>();
  const pendingKeys = new Set<TKey>();

  return function requestRun(key) {
    if (throttledKeys.has(key)) {
      pendingKeys.add(key);
      return;
    }
    throttledKeys.add(key);
    clock.startTimer(() => {
      throttledKeys.delete(key);
      if (pendingKeys.delete(key)) requestRun(key);
    }, intervalMs);
    callback(key);
  };
}

/** Per key, runs one `task` at a time. Calls during a run share one further run, which starts after it. */
export function coalesceCalls(task: (key: string) => Promise<void>): (key: string) => Promise<void> {
  const activeRuns = new Map<string, Promise<void>>();
  const queuedRuns = new Map<string, Promise<void>>();

  function startRun(key: string): Promise<void> {
    queuedRuns.delete(key);
    const run = task(key).finally(() => activeRuns.delete(key));
    activeRuns.set(key, run);
    return run;
  }

  return function requestRun(key) {
    const queuedRun = queuedRuns.get(key);
    if (queuedRun) return queuedRun;
    const activeRun = activeRuns.get(key);
    if (!activeRun) return startRun(key);
    const nextRun = activeRun.catch(ignoreError).then(() => startRun(key));
    queuedRuns.set(key, nextRun);
    return nextRun;
  };
}
