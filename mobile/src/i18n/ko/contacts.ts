import type { contacts as english } from "../en/contacts";
import type { Korean } from "../korean";

export const contacts: Korean<typeof english> = {
  call: { label: "전화", named: "{{name}} 전화 걸기" },
  message: { label: "문자", named: "{{name}} 문자 보내기" },
  cannotOpen: "이 기기에는 연결할 앱이 없어요. 번호: {{phone}}",
  phone: {
    label: "전화번호",
    otherCountry: "다른 국가",
    chooseCountry: "국가 선택",
    noCountry: "이 번호에 맞는 국가를 찾지 못했어요. 국가 이름과 번호를 확인해 주세요.",
    typeCode: "+82처럼 국가 번호부터 입력해 주세요.",
  },
  event: {
    add: "담당자 추가",
    addHint: "기사님이나 공연장 담당자",
    name: "담당자 이름",
    nameExample: "이름과 맡은 일",
    remove: "담당자 지우기",
  },
  member: {
    edit: "업무·전화번호·티켓 이름 수정",
    job: "담당 업무",
    jobExample: "버스 기사",
    phoneHint: "크루에게만 보이고, 프로모터에게는 보이지 않아요.",
    plannersPhoneHint: "크루와 프로모터에게 보여요.",
    ticketName: "티켓에 쓰는 이름",
    ticketNameExample: "여권과 같게",
    ticketNameHint:
      "본인과 소유자, 편집자에게만 표시돼요. 다만 크루가 티켓을 열면 거기 적힌 이름은 볼 수 있어요.",
  },
};
