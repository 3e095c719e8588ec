import { killEmbedded, killOnPostgres } from "./kills";
import { load } from "./load";
import { damagedFiles, malformedRequests } from "./malformed";
import { diskFull, secondServer, servicesDown } from "./outages";
import { twoServers } from "./twoServers";

/** Those that depend on neither the machine's speed nor its kernel's settings. */
export const PORTABLE_FAULTS = [
  killEmbedded,
  killOnPostgres,
  secondServer,
  twoServers,
  servicesDown,
  malformedRequests,
  damagedFiles,
];

export const FAULTS = [...PORTABLE_FAULTS, diskFull, load];
