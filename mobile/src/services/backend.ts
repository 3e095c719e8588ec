import { type CreateBackend, createHttpBackend } from "../../api/backend";

/** A build setting can swap this module for one that makes another `Backend`. */
export const createBackend: CreateBackend = createHttpBackend;
