import type { tours as english } from "../en/tours";
import type { Korean } from "../korean";

export const tours: Korean<typeof english> = {
  new: "새 투어",
  create: "투어 만들기",
  import: "일정표 가져오기",
  join: "코드로 참여",
  emptyTitle: "아직 투어가 없어요",
  emptyText: "도시와 날짜부터 넣고, 공연과 이동은 정해지는 대로 추가해 보세요.",
  active: "진행 중",
  archived: "보관함",
  used: "무료 투어 {{limit}}개 중 {{used}}개 사용",
  joined: "참여 중",
  noDates: "날짜 미정",
  moreCities: "{{cities}} 외 {{more}}곳",
  startsIn_other: "{{count}}일 후 시작",
  onTheRoad: "투어 중 · {{days}}일 중 {{day}}일째",
  over: "종료",
};
