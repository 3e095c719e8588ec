import { memo, type ReactNode } from "react";

type Props = {
  waits: boolean;
  /** Keeps the room of children that are yet to be built. */
  standIn?: ReactNode;
  children: ReactNode;
};

/** For a part that nobody can see: while it `waits`, it is neither built nor brought up to date. */
export const BelowView = memo(
  function BelowView({ waits, standIn, children }: Props): ReactNode {
    return waits ? standIn : children;
  },
  (_before, { waits }) => waits,
);
