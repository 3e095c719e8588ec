import { availableParallelism } from "node:os";

const CORES = availableParallelism();

/** While one part of the tests builds, installs or waits for its last file, another uses the idle cores. */
export const PARTS_AT_ONCE = CORES >= 4 ? 2 : 1;

/** For each part: two on two cores, three on four. More would starve the browsers and servers that workers start. */
export const WORKERS = Math.ceil(CORES * 0.6);
