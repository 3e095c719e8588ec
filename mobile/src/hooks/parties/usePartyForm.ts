import { zodResolver } from "@hookform/resolvers/zod";
import { compareEvents } from "@lobbycall/domain/day/order";
import { isSame } from "@lobbycall/domain/edits/merge";
import { type PartyFields, partyFieldsInput } from "@lobbycall/domain/inputs/party";
import { LIMITS } from "@lobbycall/domain/limits";
import { isClosed } from "@lobbycall/domain/parties/moves";
import { crewIdsOf } from "@lobbycall/domain/parties/roster";
import { unnamedSets } from "@lobbycall/domain/parties/unnamedSets";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { requireRoom } from "@lobbycall/domain/tours/kinds";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Revision } from "../../sync/revisions";
import { useActions } from "../app/useActions";
import { useNow } from "../app/useNow";
import { useUndoToast } from "../changes/useUndoToast";
import { useEditorForm } from "../form/useEditorForm";

type Named = Pick<PartyFields, "name">;

const resolver = zodResolver(partyFieldsInput.pick({ name: true }));

export function usePartyForm(copy: TourCopy, opened: PartyFields, partyId?: string) {
  const { tour, parties, events, legs, members } = copy;
  const { t } = useTranslation();
  const actions = useActions();
  const sayWithUndo = useUndoToast();
  const now = useNow();
  const form = useEditorForm<Named, Named>({ name: opened.name }, resolver);
  // Apart from the form, so that typing the name does not render the whole crew again.
  const [userIds, setUserIds] = useState(opened.userIds);
  const [namesSet, setNamesSet] = useState(!partyId);

  const sets = useMemo(() => unnamedSets({ events, members }), [events, members]);
  const comingCount = useMemo(
    () =>
      events.filter((event) => event.partyIds.includes(partyId ?? "") && !isClosed(event, legs, now)).length,
    [events, legs, partyId, now],
  );
  const crew = crewIdsOf(members);
  const present = userIds.filter((id) => crew.has(id));
  const sameSet = sets.find((set) => isSame(set.userIds, present));
  const hasOtherPeople = !isSame(userIds, opened.userIds);
  const typedName = form.values.name.trim().toLowerCase();

  async function save({ name }: Named) {
    if (!partyId) requireRoom("parties", parties.length);
    const id = partyId ?? actions.newId();
    const { events: unnamed = [], vacantIds = [] } = (namesSet && sameSet) || {};
    const named = [...unnamed]
      .sort(compareEvents)
      .slice(1 - LIMITS.editsPerBatch)
      .map((before): Revision => ({
        kind: "event",
        id: before.id,
        before,
        after: { ...before, partyIds: [id] },
      }));
    const after = { name, userIds: [...new Set([...userIds, ...vacantIds])] };
    const undo = await actions.save(tour.id, [
      { kind: "party", id, before: partyId ? opened : null, after },
      ...named,
    ]);
    sayWithUndo(t("parties.editor.saved", { name }), undo);
  }

  async function remove(id: string) {
    const undo = await actions.save(tour.id, [{ kind: "party", id, delete: true }]);
    sayWithUndo(t("parties.editor.deleted", { name: opened.name }), undo);
  }

  return {
    form: { ...form, isDirty: form.isDirty || hasOtherPeople },
    isNameTaken: parties.some(({ id, name }) => id !== partyId && name.toLowerCase() === typedName),
    userIds,
    setUserIds,
    size: present.length,
    followingCount: hasOtherPeople ? comingCount : 0,
    sameSetCount: sameSet?.events.length ?? 0,
    namesSet,
    setNamesSet,
    save,
    remove,
  };
}
