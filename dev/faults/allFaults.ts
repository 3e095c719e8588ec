import { allReset, everyoneOnEverything, largestTour } from "./heavyTours";
import { killEmbedded, killOnPostgres } from "./kills";
import { load } from "./load";
import { damagedFiles, malformedRequests } from "./malformed";
import { diskFull, secondServer, servicesDown } from "./outages";
import { restoredBackup } from "./restored";
import { hungDatabase, slowLink, slowMail } from "./slowness";
import { twoServers } from "./twoServers";

/** Those that can be made short, and depend on neither the machine's speed nor its kernel's settings. */
export const PORTABLE_FAULTS = [
  killEmbedded,
  killOnPostgres,
  secondServer,
  twoServers,
  servicesDown,
  malformedRequests,
  damagedFiles,
  allReset.postgres,
  everyoneOnEverything.postgres,
  slowLink,
  slowMail,
  restoredBackup,
];

export const FAULTS = [
  ...PORTABLE_FAULTS,
  allReset.embedded,
  everyoneOnEverything.embedded,
  largestTour.postgres,
  largestTour.embedded,
  hungDatabase,
  diskFull,
  load,
];
