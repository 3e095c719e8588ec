/** The product's stated limits. Past any of them the answer is a quick refusal that names it. */
export const LIMITS = {
  name: 80,
  title: 200,
  place: 200,
  address: 500,
  notes: 10_000,
  eventsPerTour: 20_000,
  legsPerTour: 1_000,
  membersPerTour: 500,
  documentsPerTour: 5_000,
  fileBytes: 20 * 1024 * 1024,
  importPages: 50,
  importPixels: 120_000_000,
  changesPerPage: 200,
  waitSeconds: 25,
  freeTours: 3,
} as const;
