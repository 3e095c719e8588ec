import { LIMITS } from "@lobbycall/domain/limits";

import type { sheet as english } from "../en/sheet";
import type { Korean } from "../korean";

export const sheet: Korean<typeof english> = {
  title: "엑셀에서 추가",
  intro: "투어 동선표, 일정표, 항공편 목록",
  introText: "저장하기 전에 추가되거나 바뀌는 일정을 보여 드려요. 수정본을 다시 올려도 중복되지 않아요.",
  limits: `.xlsx나 .csv 파일을 ${LIMITS.sheetRows}행, ${LIMITS.fileBytes / 2 ** 20}MB까지 읽어요.`,
  choose: "파일 고르기",
  paste: "여기에 행 붙여 넣기",
  pasteHint: "엑셀이나 구글 시트에서 제목 행과 함께 복사해 주세요.",
  readPasted: "붙여 넣은 행 읽기",
  pasted: "붙여 넣은 행",
  pointer: "엑셀 파일인가요? 투어 편집에서 ‘엑셀에서 추가’를 눌러 주세요. 무료예요.",
  columns: "열 확인",
  whichSheet: "시트",
  column: "{{number}}번째 열",
  guessed: "색으로 표시한 열은 내용을 보고 추정했어요. 다르면 눌러서 고쳐 주세요.",
  noEvents: "이대로는 일정을 만들 수 없어요. 날짜 열과, 일정 내용이나 장소 열이 필요해요.",
  whichDate: "{{written}}, 어느 날인가요?",
  whichDateText: "시트의 모든 날짜를 같은 순서로 읽어요.",
  toReview_other: "일정 {{count}}개 검토하기",
  allRead: "모든 열을 읽었어요",
  notRead: "읽지 않은 열: {{headings}}",
  chooseAgain: "파일을 고르면 검토 중인 초안을 대신해요. 열을 바꾸려면 같은 파일을 다시 골라 주세요.",
  reread: { title: "시트를 다시 읽을까요?", text: "검토하면서 고친 내용은 사라져요.", confirm: "다시 읽기" },
  discard: { title: "초안을 삭제할까요?", text: "투어는 그대로 남아요.", confirm: "초안 삭제" },
  export: "엑셀로 내보내기",
  exportWaits: "아직 전송되지 않은 수정이 있어요. 전송된 뒤에 다시 내보내 주세요.",
  exportFailed: "엑셀 파일을 만들지 못했어요. 다시 시도해 주세요.",
};
