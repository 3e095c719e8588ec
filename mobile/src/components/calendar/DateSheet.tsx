import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { DayChoice } from "./CalendarDay";
import { MonthCalendar } from "./MonthCalendar";
import { Sheet } from "../ui/Sheet";

type Props = Pick<DayChoice, "today" | "dayKinds" | "onPick"> & {
  visible: boolean;
  date: string;
  title?: string;
  footer?: ReactNode;
  onClose: () => void;
};

/** Picking a date closes the sheet. */
export function DateSheet({ visible, date, title, footer, onPick, onClose, ...marks }: Props): ReactElement {
  const { t } = useTranslation();
  const pick = (picked: string) => {
    onPick(picked);
    onClose();
  };
  return (
    <Sheet visible={visible} title={title ?? t("editor.calendar.title")} footer={footer} onClose={onClose}>
      <MonthCalendar first={date} last={date} onPick={pick} {...marks} />
    </Sheet>
  );
}
