import type { ReactElement } from "react";

import { Circle, Path, Rect, Svg } from "../../device/svg";
import { usePalette } from "../../theme/scheme";

/** A cup of coffee in the sun. */
export function DayOffDrawing(): ReactElement {
  const palette = usePalette();
  return (
    <Svg width={132} height={112} viewBox="0 0 150 128" fill="none" strokeLinecap="round">
      <Circle cx={75} cy={64} r={62} fill={palette.sky} />
      <Path d="M99 62h6a11 11 0 0 1 0 22h-10" stroke={palette.primary} strokeWidth={6} />
      <Path d="M44 54h58v18a25 25 0 0 1-25 25h-8a25 25 0 0 1-25-25z" fill={palette.primary} />
      <Path d="M53 64v8a16 16 0 0 0 7 13" stroke={palette.white} strokeWidth={4} />
      <Rect x={36} y={100} width={76} height={7} rx={3.5} fill={palette.outline} />
      <Path d="M64 45c-7-8 6-11 0-20M82 45c-7-8 6-11 0-20" stroke={palette.white} strokeWidth={5} />
      <Circle cx={124} cy={24} r={13} fill={palette.brass} />
    </Svg>
  );
}
