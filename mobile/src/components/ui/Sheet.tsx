import type { ReactElement } from "react";

import { FeedbackOutlet } from "./FeedbackOutlet";
import { SheetPanel, SheetWindow, type SheetWindowProps } from "./SheetPanel";

type Props = SheetWindowProps & { visible?: boolean };

export function Sheet({ visible = true, interrupts, ...panel }: Props): ReactElement | null {
  if (!visible) return null;
  return (
    <SheetWindow title={panel.title} onClose={panel.onClose} interrupts={interrupts}>
      <SheetPanel {...panel} />
      <FeedbackOutlet />
    </SheetWindow>
  );
}
