import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Circle, G, Path, Rect, Svg, Text } from "../../device/svg";
import { fonts } from "../../theme";
import { usePalette } from "../../theme/scheme";

export function LobbyPicture(): ReactElement {
  const palette = usePalette();
  const { t } = useTranslation();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 358 264"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle cx={179} cy={132} r={130} fill={palette.tint} />
      <Circle cx={179} cy={132} r={104} fill={palette.sky} />
      <GuitarCase />
      <DeskWithBell />
      <Suitcase />
      <Rect x={16} y={240} width={326} height={5} rx={2.5} fill={palette.handle} />
      <Rect
        x={194}
        y={14}
        width={146}
        height={52}
        rx={16}
        fill={palette.card}
        stroke={palette.glow}
        strokeWidth={1.5}
      />
      <Circle cx={220} cy={40} r={15} fill={palette.savedTint} />
      <Path d="M213 40l5 5l9-10" stroke={palette.saved} strokeWidth={3} />
      <Text
        x={244}
        y={34}
        fontFamily={fonts.caption.fontFamily}
        fontSize={12}
        fontWeight="700"
        fill={palette.mutedText}
      >
        {t("account.welcome.lobbyCall")}
      </Text>
      <Text
        x={244}
        y={56}
        fontFamily={fonts.h2.fontFamily}
        fontSize={22}
        fontWeight="900"
        fill={palette.inkText}
      >
        05:40
      </Text>
    </Svg>
  );
}

function GuitarCase(): ReactElement {
  const palette = usePalette();
  return (
    <G transform="rotate(7 62 240)">
      <Path
        d="M54 72a10 10 0 0 1 20 0v66c14 4 19 14 17 26c-1 7-2 11 3 18c14 22 4 58-30 58s-44-36-30-58c5-7 4-11 3-18c-2-12 3-22 17-26z"
        fill={palette.outline}
      />
      <Circle cx={72} cy={208} r={11} fill={palette.brass} />
      <Rect
        x={47}
        y={168}
        width={26}
        height={14}
        rx={4}
        fill={palette.white}
        transform="rotate(-14 60 175)"
      />
    </G>
  );
}

function DeskWithBell(): ReactElement {
  const palette = usePalette();
  return (
    <G>
      <Rect
        x={112}
        y={166}
        width={136}
        height={76}
        fill={palette.card}
        stroke={palette.glow}
        strokeWidth={2}
      />
      <Path d="M139 182v46M166 182v46M194 182v46M221 182v46" stroke={palette.sky} strokeWidth={4} />
      <Rect x={104} y={158} width={152} height={12} rx={6} fill={palette.path} />
      <Path d="M137 142a43 43 0 0 1 86 0zM176 88h8v13h-8z" fill={palette.primary} />
      <Rect x={167} y={81} width={26} height={9} rx={4.5} fill={palette.outline} />
      <Rect x={129} y={146} width={102} height={12} rx={6} fill={palette.outline} />
      <Path d="M151 131a31 31 0 0 1 18-18" stroke={palette.white} strokeWidth={5} />
      <Path d="M150 88l-9-10M210 88l9-10" stroke={palette.brass} strokeWidth={6} />
    </G>
  );
}

function Suitcase(): ReactElement {
  const palette = usePalette();
  return (
    <G>
      <Path d="M280 168v-30h28v30" stroke={palette.outline} strokeWidth={5} />
      <Circle cx={277} cy={236} r={6} fill={palette.outline} />
      <Circle cx={311} cy={236} r={6} fill={palette.outline} />
      <Rect x={264} y={162} width={60} height={72} rx={12} fill={palette.brass} />
      <Path
        d="M280 178v40M294 178v40M308 178v40"
        stroke={palette.unconfirmedEdge}
        strokeOpacity={0.45}
        strokeWidth={4}
      />
    </G>
  );
}
