import { appleRevocation } from "../features/account/appleTokens";
import { signInSweep } from "../features/account/sweep";
import { inviteSweep } from "../features/crew/invites";
import { flightSweep } from "../features/flights/sweep";
import { importAnalysis, importUpkeep } from "../features/imports/analysis";
import { restorableSweep } from "../features/itinerary/sweep";
import { locationSweep } from "../features/locations/shares";
import { cursorSweep } from "../features/reading/sweep";
import { urgentMailJob } from "../features/urgentMail/urgentMailJob";
import type { Job } from "../platform/context";
import { vacuumJob } from "../platform/db/vacuum";
import { fileSweep } from "../platform/storage/files";

export const ALL_JOBS: Job[] = [
  vacuumJob,
  fileSweep,
  inviteSweep,
  locationSweep,
  flightSweep,
  cursorSweep,
  restorableSweep,
  urgentMailJob,
  signInSweep,
  appleRevocation,
  importAnalysis,
  importUpkeep,
];
