/** `previous` is undefined for an addition, and `current` for a deletion. */
export type ChangeListener<Item> = (previous: Item | undefined, current: Item | undefined) => void;

/** Immutable objects by ID, with change notification. */
export class ObjectStore<Item extends { id: number }> {
  private readonly items = new Map<number, Item>();
  private readonly listeners = new Set<ChangeListener<Item>>();

  constructor(private readonly typeName: string, initialItems: Item[]) {
    initialItems.forEach(item => this.put(item));
  }

  find(id: number): Item | undefined {
    return this.items.get(id);
  }

  get(id: number): Item {
    const item = this.items.get(id);
    if (!item) {
      throw new Error(`The mock server has no ${this.typeName} with id ${id}`);
    }
    return item;
  }

  list(): Item[] {
    return [...this.items.values()];
  }

  put(item: Item): void {
    const previous = this.items.get(item.id);
    this.items.set(item.id, item);
    this.listeners.forEach(listener => listener(previous, item));
  }

  update(id: number, changes: Partial<Item>): void {
    this.put({ ...this.get(id), ...changes });
  }

  delete(id: number): void {
    const previous = this.get(id);
    this.items.delete(id);
    this.listeners.forEach(listener => listener(previous, undefined));
  }

  subscribe(listener: ChangeListener<Item>): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
