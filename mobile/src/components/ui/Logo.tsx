import type { ReactElement } from "react";

import { G, Path, Rect, Svg } from "../../device/svg";
import { usePalette } from "../../theme/scheme";

export function Logo({ size }: { size: number }): ReactElement {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96" fill="none" strokeLinecap="round">
      <Rect width={96} height={96} rx={22} fill={palette.primary} />
      <G fill={palette.white}>
        <Path d="M22 62a26 26 0 0 1 52 0a2 2 0 0 1-2 2H24a2 2 0 0 1-2-2z" />
        <Rect x={45} y={28} width={6} height={10} />
        <Rect x={39.5} y={24} width={17} height={6.5} rx={3.25} />
        <Rect x={16} y={68} width={64} height={8} rx={4} />
      </G>
      <Path d="M31 56a18.5 18.5 0 0 1 11-11.2" stroke={palette.primary} strokeWidth={4} />
      <Path d="M27 32l-6-7M69 32l6-7" stroke={palette.brass} strokeWidth={5} />
    </Svg>
  );
}
