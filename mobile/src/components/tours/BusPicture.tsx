import type { ReactElement } from "react";

import { Circle, G, Path, Rect, Svg } from "../../device/svg";
import { usePalette } from "../../theme/scheme";

export function BusPicture(): ReactElement {
  const palette = usePalette();
  return (
    <Svg width={240} height={200} viewBox="0 0 240 200" fill="none">
      <Circle cx={120} cy={100} r={99} fill={palette.tint} />
      <Circle cx={120} cy={100} r={78} fill={palette.sky} />
      <Path
        d="M58 66c20-34 48 8 92-8"
        stroke={palette.primary}
        strokeWidth={3.5}
        strokeDasharray="0.1 9"
        strokeLinecap="round"
      />
      <Path d="M166 62c-10-11-16-19-16-27a16 16 0 0 1 32 0c0 8-6 16-16 27z" fill={palette.brass} />
      <Path
        d="M48 80h130c14 0 24 18 24 38v18a8 8 0 0 1-8 8H46a8 8 0 0 1-8-8V90a10 10 0 0 1 10-10z"
        fill={palette.primary}
      />
      <G fill={palette.white}>
        <Circle cx={166} cy={35} r={6} />
        <Rect x={50} y={91} width={30} height={20} rx={5} />
        <Rect x={86} y={91} width={30} height={20} rx={5} />
        <Rect x={122} y={91} width={30} height={20} rx={5} />
        <Path d="M166 91h11c8 0 14 12 15 26h-26a5 5 0 0 1-5-5V96a5 5 0 0 1 5-5z" />
      </G>
      <Path d="M38 122h114M192 128h10" stroke={palette.brass} strokeWidth={5} />
      <G fill={palette.white} stroke={palette.outline} strokeWidth={9}>
        <Circle cx={76} cy={145} r={9.5} />
        <Circle cx={166} cy={145} r={9.5} />
      </G>
      <Rect x={28} y={158} width={184} height={5} rx={2.5} fill={palette.path} />
    </Svg>
  );
}
