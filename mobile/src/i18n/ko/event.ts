import { FLIGHT_STATE_LABELS } from "@lobbycall/domain/events/labels";

import type { event as english } from "../en/event";
import type { Korean } from "../korean";

export const event: Korean<typeof english> = {
  from: "출발",
  to: "도착",
  noTime: "시간 미정",
  noAddress: "주소 미정",
  afterMidnight: "자정 이후 · {{day}}",
  ends: {
    hotel_checkin: "체크아웃",
    show: "종료",
    call_time: "종료",
    other: "종료",
    pickup: "도착",
    journey_ground: "도착",
    journey_flight: "도착",
  },
  departureAddress: "출발지 주소",
  destination: "도착지",
  travellers: "함께 가는 사람",
  promoters: "프로모터",
  linkFailed: "이 기기에서는 링크를 열지 못했어요.",
  wasRemoved: "투어에서 삭제된 일정이에요.",
  flight: {
    title: "운항 정보",
    disclaimer: "운항 정보는 늦거나 빠질 수 있어요. 항공사나 공항에 꼭 확인해 주세요.",
    states: FLIGHT_STATE_LABELS.ko,
    delayedTo: "지연 · {{time}} 출발",
    lands: "{{time}} 도착 예상",
    estimateDay: "출발 날짜",
    estimate: "예상 출발 시간",
    byPerson: "{{name}} 님이 알림 · {{age}}",
    byOperator: "서버의 운항 정보 · {{age}}",
    report: "운항 정보 알리기",
    reportHint: "이 투어의 멤버에게만 보여요.",
    send: "크루에게 알리기",
  },
};
