/** `before` is null for what a batch adds, and `after` for what it deletes. */
export type StagedChange<T> = { id: string; before: T | null; after: T | null };

/** Stored things by their ids, with a batch's changes laid over them. What is stored stays untouched. */
export class Staged<T> {
  readonly #stored: ReadonlyMap<string, T>;
  readonly #changed = new Map<string, T | null>();
  /** What `#changed` held at the last mark, for the ids that were set since. */
  readonly #atMark = new Map<string, T | null | undefined>();

  constructor(stored: ReadonlyMap<string, T>) {
    this.#stored = stored;
  }

  get(id: string): T | null {
    return (this.#changed.has(id) ? this.#changed : this.#stored).get(id) ?? null;
  }

  /** Null deletes. */
  set(id: string, value: T | null): void {
    if (!this.#atMark.has(id)) this.#atMark.set(id, this.#changed.get(id));
    this.#changed.set(id, value);
  }

  values(): T[] {
    const added = [...this.#changed.keys()].filter((id) => !this.#stored.has(id));
    return [...this.#stored.keys(), ...added].map((id) => this.get(id)).filter((value) => value !== null);
  }

  mark(): void {
    this.#atMark.clear();
  }

  changesSinceMark(): StagedChange<T>[] {
    return [...this.#atMark].map(([id, before = this.#stored.get(id) ?? null]) => ({
      id,
      before,
      after: this.get(id),
    }));
  }

  returnToMark(): void {
    for (const [id, before] of this.#atMark) {
      if (before === undefined) this.#changed.delete(id);
      else this.#changed.set(id, before);
    }
  }

  discard(): void {
    this.#changed.clear();
    this.mark();
  }

  /** One for each thing, however often it was set. */
  changes(): StagedChange<T>[] {
    return [...this.#changed].map(([id, after]) => ({ id, before: this.#stored.get(id) ?? null, after }));
  }
}
