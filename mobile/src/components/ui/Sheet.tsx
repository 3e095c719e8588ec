import { NavigationContext } from "@react-navigation/native";
import { type ReactElement, use, useEffect, useId } from "react";
import { useStore } from "zustand";

import { FeedbackOutlet } from "./FeedbackOutlet";
import { SheetPanel, SheetWindow, type SheetWindowProps } from "./SheetPanel";
import { useFeedback } from "../../hooks/ui/useFeedback";

type Props = SheetWindowProps & { visible?: boolean };

export function Sheet({ visible = true, interrupts, ...panel }: Props): ReactElement | null {
  const { onClose } = panel;
  const id = useId();
  const isCovered = useStore(
    useFeedback(),
    ({ question, outlets }) => outlets.includes(id) && (question !== null || outlets.at(-1) !== id),
  );
  const screen = use(NavigationContext);
  // The browser's Back or a link can leave the screen, which stays mounted, with its sheet over the next one.
  useEffect(
    () => (visible ? screen?.addListener("blur", () => onClose()) : undefined),
    [visible, screen, onClose],
  );
  if (!visible) return null;
  return (
    <SheetWindow title={panel.title} onClose={onClose} interrupts={interrupts} isCovered={isCovered}>
      <SheetPanel {...panel} isCovered={isCovered} />
      <FeedbackOutlet id={id} />
    </SheetWindow>
  );
}
