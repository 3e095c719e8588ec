import type { ReactElement } from "react";

import type { Font } from "../../theme";
import { Text } from "../ui/Text";

type Props = { before?: string; after: string; font: Font };

/** The old value struck out, and the new one in bold. */
export function OldAndNew({ before, after, font }: Props): ReactElement {
  return (
    <Text font={font} numberOfLines={6}>
      {before !== undefined && (
        <Text font="sub">
          <Text font="sub" struck>
            {before}
          </Text>
          {" → "}
        </Text>
      )}
      {after}
    </Text>
  );
}
