import type { ReactElement } from "react";

import { FeedbackOutlet } from "./FeedbackOutlet";
import { SheetPanel, type SheetPanelProps, SheetWindow } from "./SheetPanel";

type Props = SheetPanelProps & { visible?: boolean };

export function Sheet({ visible = true, ...panel }: Props): ReactElement | null {
  if (!visible) return null;
  return (
    <SheetWindow title={panel.title} onClose={panel.onClose}>
      <SheetPanel {...panel} />
      <FeedbackOutlet />
    </SheetWindow>
  );
}
