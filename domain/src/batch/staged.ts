/** `before` is null for what a batch adds, and `after` for what it deletes. */
export type StagedChange<T> = { id: string; before: T | null; after: T | null };

/** Stored things by their ids, with a batch's changes laid over them. What is stored stays untouched. */
export class Staged<T> {
  readonly #stored: ReadonlyMap<string, T>;
  readonly #changed = new Map<string, T | null>();

  constructor(stored: ReadonlyMap<string, T>) {
    this.#stored = stored;
  }

  get(id: string): T | null {
    return (this.#changed.has(id) ? this.#changed : this.#stored).get(id) ?? null;
  }

  /** Null deletes. */
  set(id: string, value: T | null): void {
    this.#changed.set(id, value);
  }

  values(): T[] {
    return [...new Map([...this.#stored, ...this.#changed]).values()].filter((value) => value !== null);
  }

  /** One for each thing, however often it was set. */
  changes(): StagedChange<T>[] {
    return [...this.#changed].map(([id, after]) => ({ id, before: this.#stored.get(id) ?? null, after }));
  }
}
