import { ok } from "../../../testing/client";
import type { Person, TestServer } from "../../../testing/testServer";
import { importAnalysis } from "../analysis";

export async function premiumUser(server: TestServer, expiresAt?: string) {
  const person = await server.signIn("Mina");
  await ok(server.admin.put("/admin/entitlements", { email: person.email, plan: "premium", expiresAt }));
  return person;
}

export function sendImport(person: Person, bytes: Uint8Array) {
  const form = new FormData();
  form.append("file", new Blob([new Uint8Array(bytes)]), "europe.pdf");
  return person.post("/imports", form);
}

export const jobOf = async (person: Person, { id }: { id: string }) =>
  (await ok(person.get(`/imports/${id}`))).job;

export async function analysed(server: TestServer, person: Person, bytes: Uint8Array) {
  const { job } = await ok(sendImport(person, bytes));
  await server.runJobs(importAnalysis);
  return jobOf(person, job);
}
