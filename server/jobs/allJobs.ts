import { signInSweep } from "../accounts/sweep";
import { vacuumJob } from "../db/vacuum";
import type { Job } from "./jobs";

export const ALL_JOBS: Job[] = [vacuumJob, signInSweep];
