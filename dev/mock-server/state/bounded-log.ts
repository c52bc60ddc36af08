export const MAX_LOG_ENTRY_COUNT = 2000;

export class BoundedLog<Entry> {
  private entries: Entry[] = [];

  append(entry: Entry): void {
    this.entries.push(entry);
    if (this.entries.length > MAX_LOG_ENTRY_COUNT) {
      this.entries.shift();
    }
  }

  /** Returns a copy, oldest entry first. */
  list(): Entry[] {
    return [...this.entries];
  }

  clear(): void {
    this.entries = [];
  }
}
