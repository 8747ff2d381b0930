/** The local calendar date `dayCount` days from today. */
export function getRelativeDate(dayCount: number): string {
  const today = new Date();
  const date = new Date(Date.UTC(today.getFullYear(), today.getMonth(), today.getDate() + dayCount));
  return date.toISOString().slice(0, 10);
}
