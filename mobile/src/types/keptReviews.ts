/** An import's review by its job's id, or a spreadsheet's by its tour's. */
export type ReviewKey = `${"import" | "sheet"}/${string}`;

/** The reviews that are under way, as texts in the signed-in account's storage. */
export type KeptReviews = {
  read(key: ReviewKey): Promise<string | null>;
  write(key: ReviewKey, text: string): Promise<void>;
  remove(isMeant: (key: string) => boolean): Promise<void>;
};
