import type { selection as english } from "../en/selection";
import type { Korean } from "../korean";

export const selection: Korean<typeof english> = {
  open: "선택",
  title: "일정 선택",
  count: "{{count}}개 선택",
  all: "전체 선택",
  none: "선택 해제",
  following: "이후 모두",
  wholeDay: "이날 전체",
  empty: {
    title: "선택할 일정이 없어요",
    text: "일정을 먼저 추가해 주세요. 여러 개를 한 번에 바꿀 수 있어요.",
  },
  nothingToChange: "선택한 일정에서 바뀌는 내용이 없어요.",
  actions: {
    move: "옮기기",
    cancel: "일정 취소",
    reinstate: "다시 진행",
    copy: "복사",
    people: "인원",
    confirm: "확정",
    delete: "삭제",
  },
  move: {
    title_other: "일정 {{count}}개 옮기기",
    way: "옮기는 방법",
    later: "늦추기",
    earlier: "앞당기기",
    day: "다른 날로",
    minutes: "몇 분",
    badMinutes: "1부터 {{most}} 사이의 숫자로 입력해 주세요.",
    to: "옮길 날짜",
    firstDayTo: "첫날을 옮길 날짜",
    untimed_other: "시간이 정해지지 않은 {{count}}개는 그대로 둬요.",
    outsideLeg: "그 도시에 머무는 기간을 벗어나요. 도시, 장소, 시간대는 그대로예요.",
  },
  cancel: {
    event: "이 일정 취소하기",
    title_other: "일정 {{count}}개를 취소할까요?",
    text: "취소한 일정은 줄이 그어진 채 그날에 남고, 해당 인원에게 알려요. 언제든 다시 진행할 수 있어요.",
    save_other: "일정 {{count}}개 취소하기",
  },
  reinstate: {
    title_other: "일정 {{count}}개를 다시 진행할까요?",
    text: "예정대로 진행한다고 크루에게 알려요.",
    save_other: "일정 {{count}}개 다시 진행하기",
  },
  confirm: {
    title_other: "일정 {{count}}개를 확정할까요?",
    text: "미확정 표시를 모두 지워요. 비어 있는 시작 시간과 주소는 미확정으로 남아요.",
    save_other: "일정 {{count}}개 확정하기",
  },
  people: {
    title: "인원 바꾸기",
    way: "바꾸는 방법",
    putOn: "추가",
    takeOff: "제외",
    only: "새로 지정",
    save_other: "일정 {{count}}개 바꾸기",
  },
  delete: {
    title_other: "일정 {{count}}개를 삭제할까요?",
    text: "삭제는 잘못 넣은 일정에 써요. 진행하지 않게 된 일정은 취소해야 크루가 사유와 함께 볼 수 있어요.",
  },
};
