import type { ReactElement, ReactNode } from "react";

export type WarmUpProps = { children: ReactElement[] };

/** On phones the code comes compiled and the fonts whole, so there is nothing to do ahead. */
export const WarmUp: (props: WarmUpProps) => ReactNode = () => null;
