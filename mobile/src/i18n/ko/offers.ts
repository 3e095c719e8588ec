import type { offers as english } from "../en/offers";
import type { Korean } from "../korean";

export const offers: Korean<typeof english> = {
  later: "이후 일정도 {{length}} 늦출까요?",
  laterSooner: "이후 일정도 {{length}} 앞당길까요?",
  leadUp: "앞선 집합과 이동도 옮길까요?",
  legLater: "이 도시의 일정도 {{length}} 늦출까요?",
  legSooner: "이 도시의 일정도 {{length}} 앞당길까요?",
  legText: "시간은 그대로예요. 항공편과 숙소 예약은 따로 바꿔 주세요.",
  missed: "놓치지 않게 이동 시간을 옮길까요?",
  leavesFirst: "‘{{journey}}’ 출발({{start}})이 ‘{{previous}}’ 도착({{arrival}})보다 빨라요.",
  leavesBeforeStart: "‘{{journey}}’ 출발({{start}})이 ‘{{previous}}’ 출발({{arrival}})보다 빨라요.",
  unlessMoved: "함께 옮기지 않으면 {{warning}}",
  endOf: "{{title}} 종료",
  checkOut: "체크아웃 {{when}}",
  tickAll: "모두 선택",
  tickNone: "모두 해제",
  saveEvents_other: "일정 {{count}}개 저장",
  saveEventOnly: "내가 고친 것만 저장",
  saveLeg_other: "도시와 일정 {{count}}개 저장",
  saveLegOnly: "도시 날짜만 저장",
  reason: {
    add: "사유 적기",
    label: "사유 (선택)",
    example: "장비 트럭이 늦어지고 있어요",
    tooLong: "{{most}}자까지 쓸 수 있어요.",
    tellPromoters: "프로모터에게도 알리기",
    tellPromotersHint: "선택하지 않으면 사유 없이 변경 내용만 보여요.",
  },
  done: {
    event: "일정을 저장했어요",
    cancelled: "일정을 취소했어요",
    leg: "도시를 저장했어요",
    legDeleted: "도시를 삭제했어요",
    deleted_other: "일정 {{count}}개를 삭제했어요",
  },
};
