export function isSameDay(firstTime: number, secondTime: number): boolean {
  return new Date(firstTime).toDateString() === new Date(secondTime).toDateString();
}

/** Returns a text such as "Jan 15". */
export function formatShortDate(time: number): string {
  return new Date(time).toLocaleDateString('en', { month: 'short', day: 'numeric' });
}
