import { randomUUID } from "node:crypto";

export const tourFolder = (tourId: string) => `tours/${tourId}/`;

/** Each version of a document has a path of its own, so replacing never touches a file that is being read. */
export const newFilePath = (tourId: string) => tourFolder(tourId) + randomUUID();
