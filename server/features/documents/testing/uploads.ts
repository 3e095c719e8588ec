import { pdfSaying } from "@lobbycall/domain/documents/testing/files";
import { join } from "node:path";

import { listFiles } from "../../../../scripts/lib/files.js";
import { type Client, ok } from "../../../testing/client";
import type { TestServer } from "../../../testing/testServer";
import type { TestTour } from "../../../testing/tours";

export function aForm({ fileName = "ticket.pdf", bytes = pdfSaying("ticket"), ...fields } = {}) {
  const form = new FormData();
  Object.entries({ date: "2027-03-05", kind: "ticket", ...fields }).forEach(([name, value]) =>
    form.set(name, value ?? ""),
  );
  form.set("file", new File([bytes], fileName));
  return form;
}

export const upload = (tour: TestTour, fields?: object, by: Client = tour.owner) =>
  by.post(`${tour.path}/documents`, aForm(fields));

export const uploaded = async (...args: Parameters<typeof upload>) => (await ok(upload(...args))).document;

/** What the tour has on disk, and whatever is on its way in. */
export const filesOf = ({ ctx }: TestServer, tour: TestTour) => [
  ...listFiles(join(ctx.settings.dataDir, "files/tours", tour.id)),
  ...listFiles(ctx.storage.incomingDir),
];
