import type { Disk } from "flydrive";

/** All that differs between a local folder and a bucket. */
export type Drive = { disk: Disk; put(path: string, localPath: string): Promise<void> };
