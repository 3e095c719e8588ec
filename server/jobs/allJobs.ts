import type { Job } from "./jobs";
import { signInSweep } from "../accounts/sweep";
import { urgentMailJob } from "../changes/urgentMailJob";
import { inviteSweep } from "../crew/invites";
import { locationSweep } from "../crew/locations";
import { vacuumJob } from "../db/vacuum";
import { flightSweep } from "../flights/reports";
import { importAnalysis, importUpkeep } from "../imports/analysis";
import { fileSweep } from "../storage/files";
import { cursorSweep } from "../tours/sweep";

export const ALL_JOBS: Job[] = [
  vacuumJob,
  fileSweep,
  inviteSweep,
  locationSweep,
  flightSweep,
  cursorSweep,
  urgentMailJob,
  signInSweep,
  importAnalysis,
  importUpkeep,
];
