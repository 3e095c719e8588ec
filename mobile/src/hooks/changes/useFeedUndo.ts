import { mayNow } from "@lobbycall/domain/access/permissions";
import { oppositeOf } from "@lobbycall/domain/changes/opposite";
import { itineraryOf } from "@lobbycall/domain/day/itinerary";
import type { ChangeEntry } from "@lobbycall/domain/schemas/change";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import type { SaveProps } from "./useSaveText";
import { undoFromFeed } from "../../sync/undoFromFeed";
import { joined } from "../../utils/eventText";
import { useMe } from "../account/useMe";
import { useActions } from "../app/useActions";
import { useConfirm, useToast } from "../ui/useFeedback";
import { useTask } from "../ui/useTask";

const TITLES_NAMED = 3;

/** Undoing a save of mine from its card. Null once nothing of it can be taken back. */
export function useFeedUndo({ item, copy }: SaveProps, history: ChangeEntry[]) {
  const { t } = useTranslation();
  const myId = useMe().user.id;
  const actions = useActions();
  const confirm = useConfirm();
  const say = useToast();
  const opposite = useMemo(() => {
    if (item.head.changedBy !== myId || !mayNow(copy.tour, "editEvent")) return null;
    // The earlier entries include those of my edits that are still waiting.
    return oppositeOf(item, [...history, ...copy.earlierChanges], {
      ...copy,
      byId: itineraryOf(copy, myId).byId,
    });
  }, [item, copy, history, myId]);

  const task = useTask(async () => {
    if (!opposite) return;
    const { count, skipped, toRestore, legsAndParties } = opposite;
    const isPart = skipped.length > 0;
    const titles = joined([...skipped.slice(0, TITLES_NAMED), skipped.length > TITLES_NAMED && "…"], ", ");
    // A stray tap while scrolling must not move everyone's day.
    const isMeant = await confirm({
      title: t(isPart ? "changes.undo.partTitle" : "changes.undo.title"),
      text: joined(
        [
          t("changes.undo.text", { count }),
          isPart && t("changes.undo.skipped", { count: skipped.length, titles }),
          legsAndParties.count > 0 && t("changes.undo.legsAndParties", { count: legsAndParties.count }),
          legsAndParties.skipped > 0 && t("changes.undo.stillNeeded", { count: legsAndParties.skipped }),
        ],
        " ",
      ),
      confirm: t("changes.undo.action"),
      cancel: t("changes.undo.keep"),
    });
    if (!isMeant) return;
    await actions.undo(undoFromFeed(item.head, opposite, actions.newId));
    say(t(toRestore.length > 0 ? "changes.undo.restoring" : "changes.undo.done"));
  });
  return opposite?.count ? task : null;
}
