import { documentEntry } from "@lobbycall/domain/changes/entries";
import {
  patchDocument,
  requireChangeable,
  requireMayUpload,
  requireValidLinks,
  uploadInput,
  withFile,
} from "@lobbycall/domain/documents/details";
import { cleanFileName } from "@lobbycall/domain/documents/fileName";
import { checkFile, needsPreview } from "@lobbycall/domain/documents/fileType";
import { documentPatchInput } from "@lobbycall/domain/inputs/document";
import { Refusal } from "@lobbycall/domain/refusal";
import { AS_UPLOADED, type TourDocument } from "@lobbycall/domain/schemas/document";
import { parseOrRefuse } from "@lobbycall/domain/schemas/fields";
import { sha256 } from "@noble/hashes/sha2";
import { bytesToHex } from "@noble/hashes/utils";

import { copyFor } from "./reading";
import { accessTo, beginWrite, type Caller, found, log, nowIn } from "./world";
import type { Backend } from "../../mobile/api/backend";
import type { PickedFile } from "../../mobile/api/upload";
import { newId } from "../../mobile/src/device/newId";

type Access = ReturnType<typeof accessTo>;

async function receive(file: PickedFile) {
  const mimeType = await checkFile(file);
  const bytes = new Uint8Array(await file.read(0, file.sizeBytes));
  const facts = {
    fileName: cleanFileName(file.name),
    mimeType,
    sizeBytes: bytes.length,
    sha256: bytesToHex(sha256(bytes)),
  };
  return { bytes, facts };
}

function checkLinks({ tour, viewer }: Access, before: TourDocument | null, after: TourDocument): void {
  const member = tour.members.get(after.forUserId ?? "");
  const event = tour.events.get(after.eventId ?? "")?.record;
  requireValidLinks(viewer, before, after, { event, isMemberKnown: !!member && member.status !== "removed" });
}

export function documentResource(caller: Caller): Backend["documents"] {
  function visible(id: string) {
    const tourId = found([...caller.world.tours.values()].find((tour) => tour.documents.has(id))).record.id;
    const access = accessTo(caller, tourId);
    found(copyFor(access).documents.some((document) => document.id === id));
    return { ...access, held: found(access.tour.documents.get(id)) };
  }

  function changeable(id: string) {
    const access = visible(id);
    requireChangeable(access.viewer, access.tour.record.status, access.held.record);
    return access;
  }

  function announce(
    { tour }: Access,
    document: TourDocument,
    oldName: string | null,
    newName: string | null,
  ) {
    const event = tour.events.get(document.eventId ?? "")?.record ?? null;
    log(tour, [documentEntry(document, event, { oldName, newName }, beginWrite(caller, tour))]);
  }

  return {
    async upload(tourId, fields, file) {
      const access = accessTo(caller, tourId);
      const { tour, viewer } = access;
      requireMayUpload(viewer, tour.record.status, tour.documents.size);
      const { bytes, facts } = await receive(file);
      const { uploadId, date, kind, eventId = null, forUserId = null } = parseOrRefuse(uploadInput, fields);
      const storagePath = `${viewer.userId}/${uploadId}`;
      const repeated = [...tour.documents.values()].find(({ record }) => record.storagePath === storagePath);
      if (repeated) return repeated.record;

      const origin = { uploadedBy: viewer.userId, createdAt: nowIn(caller.world), storagePath };
      const record = {
        id: newId(),
        tourId,
        date,
        kind,
        eventId,
        forUserId,
        ...AS_UPLOADED,
        ...facts,
        ...origin,
      };
      checkLinks(access, null, record);
      tour.documents.set(record.id, { record, bytes });
      announce(access, record, null, record.fileName);
      return record;
    },

    async replace(id, file) {
      const { held, ...access } = changeable(id);
      const { bytes, facts } = await receive(file);
      const record = withFile(held.record, facts);
      if (!record) return held.record;
      announce(access, record, held.record.fileName, record.fileName);
      return Object.assign(held, { record, bytes }).record;
    },

    async update(id, patch) {
      const { held, ...access } = changeable(id);
      const record = patchDocument(held.record, parseOrRefuse(documentPatchInput, patch));
      checkLinks(access, held.record, record);
      beginWrite(caller, access.tour);
      return Object.assign(held, { record }).record;
    },

    async delete(id) {
      const { held, ...access } = changeable(id);
      access.tour.documents.delete(id);
      announce(access, held.record, held.record.fileName, null);
    },

    /** It decodes no pictures, so a HEIC has no preview. */
    async download(id, what) {
      const { record, bytes } = visible(id).held;
      if (what === "preview" && needsPreview(record.mimeType)) throw new Refusal("unsupported_file");
      return bytes;
    },
  };
}
