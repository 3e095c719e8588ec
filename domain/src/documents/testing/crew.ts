import { aMember } from "../../testing/records";

/** Members whose ids are their names. "김민준=KIM MINJUN" has that name on tickets. */
export const crewOf = (...names: string[]) =>
  names.map((written) => {
    const [displayName, ticketName = null] = written.split("=");
    return aMember({ userId: displayName, displayName, ticketName });
  });
