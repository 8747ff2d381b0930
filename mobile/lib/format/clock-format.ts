export type ClockFormat = '12-hour' | '24-hour';

let clockFormat: ClockFormat = '24-hour';

/** `createApp` passes the phone's setting before the first render. */
export function setClockFormat(newFormat: ClockFormat): void {
  clockFormat = newFormat;
}

export function getClockFormat(): ClockFormat {
  return clockFormat;
}
