import type { CreateBilling } from "../types/billing";

/** Null in a build that sells nothing. A build setting can swap this module for one that makes a `Billing`. */
export const createBilling: CreateBilling | null = null;
