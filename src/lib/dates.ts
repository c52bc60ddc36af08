export function isSameDay(firstTime: number, secondTime: number): boolean {
  return new Date(firstTime).toDateString() === new Date(secondTime).toDateString();
}

/** Returns a text such as "Jan 15". */
export function formatShortDate(time: number): string {
  return new Date(time).toLocaleDateString('en', { month: 'short', day: 'numeric' });
}

/** Formats the local time as "2030-01-15 21:04:05", like Indigo's own event log. */
export function formatTimestamp(time: number): string {
  const localTime = time - new Date(time).getTimezoneOffset() * 60_000;
  return new Date(localTime).toISOString().slice(0, 19).replace('T', ' ');
}
