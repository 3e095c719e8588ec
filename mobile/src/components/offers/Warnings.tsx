import type { ReactElement } from "react";

import { useFirstFew } from "../../hooks/ui/useFirstFew";
import type { Warning } from "../../utils/moveText";
import { Note } from "../ui/Note";

const AT_FIRST = 3;

/** What someone should know before they save. None of it stops them. */
export function Warnings({ warnings }: { warnings: Warning[] }): ReactElement {
  const [shown, more] = useFirstFew(warnings, AT_FIRST);
  return (
    <>
      {shown.map(({ key, text, isMended }) => (
        <Note key={key} tone={isMended ? "neutral" : "changed"} icon="warning" text={text} />
      ))}
      {more}
    </>
  );
}
