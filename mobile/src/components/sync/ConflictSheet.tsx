import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import { NoticeSheet } from "./NoticeSheet";
import { OutcomeSheet } from "./OutcomeSheet";
import { useAppState } from "../../hooks/app/useAppState";
import { useHasSettled } from "../../hooks/sync/useHasSettled";
import { useFeedback } from "../../hooks/ui/useFeedback";
import type { ConflictNotice, RefusedEdit } from "../../sync/outboxItems";

/** Shows the conflicts and refusals of the oldest save that has any, over whichever screen is open. */
export function ConflictSheet(): ReactElement | null {
  const notices = useAppState((state) => state.conflicts);
  const refused = useAppState((state) => state.refused.find(({ isUntold }) => isUntold));
  const isAnySheetOpen = useStore(useFeedback(), ({ outlets }) => outlets.length > 1);
  const [isOpen, setIsOpen] = useState(false);
  // iOS shows one sheet at a time, so a notice waits for the one that the person is using.
  const mayBeOpen = (notices.length > 0 || refused !== undefined) && (isOpen || !isAnySheetOpen);
  if (mayBeOpen !== isOpen) setIsOpen(mayBeOpen);
  return isOpen ? <OldestSave notices={notices} refused={refused} /> : null;
}

type Props = { notices: ConflictNotice[]; refused?: RefusedEdit };

function OldestSave({ notices: all, refused: oldestRefused }: Props): ReactElement {
  // What comes of one save shares that save's place in the queue.
  const order = Math.min(all[0]?.order ?? Infinity, oldestRefused?.order ?? Infinity);
  const notices = all.filter((notice) => notice.order === order);
  const refused = oldestRefused?.order === order ? oldestRefused : undefined;
  const [first] = notices;
  const disabled = !useHasSettled(`${first?.id} ${notices.length} ${refused?.id}`);

  if (first && !refused && notices.every(({ change }) => change.id === first.change.id))
    return <NoticeSheet notice={first} more={all.length - 1} disabled={disabled} />;
  return <OutcomeSheet notices={notices} refused={refused} disabled={disabled} />;
}
