import type { daySheet as english } from "../en/daySheet";
import type { Korean } from "../korean";

export const daySheet: Korean<typeof english> = {
  title: "일일 일정표",
  preview: "일정표 미리 보기",
  forVenue: "공연장 전달용",
  forVenueText:
    "숙소, 항공편, 메모, 크루 연락처는 빼요. 이동 일정과 공연장 밖 일정은 종류, 시간, 대상이 나와요.",
  tickable: "아래 이름은 숙소가 드러날 수 있어서 뺐어요. 공연장에 보여도 되는 것만 눌러 주세요.",
  tooLong: "한 번에 {{days}}일까지 만들 수 있어서 마지막 날을 앞당겼어요. 나머지는 이어서 인쇄해 주세요.",
  print: "인쇄",
  printOrSave: "인쇄 또는 PDF로 저장",
  share: "PDF로 공유",
  failed: "일정표를 만들지 못했어요. 다시 시도해 주세요.",
  paper: {
    asOf: "{{when}} 기준",
    venue: "공연장",
    hotel: "오늘 숙소",
    lastHotel: "전날 숙소",
    time: "시간",
    timeIn: "시간 ({{zone}})",
    what: "일정",
    where: "장소",
    who: "대상",
    nothing: "일정이 없어요.",
    cancelled: "취소됨",
    phones: "연락처",
  },
};
