import type { handoff as english } from "../en/handoff";
import type { Korean } from "../korean";

export const handoff: Korean<typeof english> = {
  copy: { short: "복사", long: "주소 복사" },
  copyName: { short: "복사", long: "이름 복사" },
  copyLocal: "현지어로 복사",
  maps: { short: "지도", long: "지도에서 열기" },
  taxi: { short: "택시", long: "택시 앱 열기" },
  driver: "기사님께 보여 주기",
  another: "다른 앱으로 열기",
  lastUsed: "최근 사용",
  copied: "주소를 복사했어요.",
  copiedName: "장소 이름을 복사했어요.",
  noAddress: "아직 주소가 없는 장소예요.",
  copiedForTaxi: "주소를 복사했어요. 앱에 목적지가 없으면 붙여 넣어 주세요.",
  willCopy: "주소를 먼저 복사해 드려요. 앱에 목적지가 없으면 붙여 넣어 주세요.",
  stillUnconfirmed: "아직 미확정인 주소예요.",
  failed: "{{app}} 앱을 열지 못했어요. 다른 앱을 고르거나 주소를 복사해 주세요.",
  takeMeTo: "이곳으로 가 주세요",
};
