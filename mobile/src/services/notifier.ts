import type { Notifier } from "../types/notifier";

/** A build setting puts an implementation in this module's place. Without one, only the badge shows. */
export const notifier: Notifier | null = null;
