/**
 * Work that pauses after each record, since one edit can reach thousands and a server has other tours to serve in
 * between. Nothing happens until it is run.
 */
export type Paced<Result = void> = Generator<void, Result, void>;

export function runAtOnce<Result>(work: Paced<Result>): Result {
  for (;;) {
    const next = work.next();
    if (next.done) return next.value;
  }
}
