import type { rollback as english } from "../en/rollback";
import type { Korean } from "../korean";

export const rollback: Korean<typeof english> = {
  banner: "{{tour}}: {{time}} 상태로 돌아갔어요",
  differences_other: "달라진 내용 {{count}}건",
  title: "투어가 {{time}} 상태로 돌아갔어요",
  text: "서버가 백업에서 복원됐어요. 이 기기에는 그 뒤에 바뀐 {{tour}}의 내용이 남아 있어요.",
  askPlanner:
    "아래 변경 사항이 여전히 맞을 수 있어요. 투어 매니저에게 확인해 주세요. 매니저가 다시 보낼 수 있어요.",
  archived: "다시 보내려면 투어 보관을 해제해 주세요.",
  goneForOwner:
    "백업한 뒤에 만든 투어라서 서버에서 사라졌어요. 아래 내용으로 투어를 다시 만든 뒤 크루를 초대해 주세요.",
  goneForCrew: "이 투어에 참여하기 전에 만든 백업이에요. 투어 매니저에게 초대를 다시 요청해 주세요.",
  accountGone:
    "서버가 계정을 만들기 전의 백업에서 복원됐어요. 같은 이메일 주소로 로그인해 주세요. 이 기기에 있는 투어 내용은 그대로 남으니, 투어를 다시 만들거나 다시 참여할 수 있어요.",
  itinerary: "일정",
  byHand: "직접 바로잡을 내용",
  other: "크루, 문서, 운항 상태",
  hadBeen: "복원 전",
  isNow: "지금",
  states: { missing: "사라짐", back: "삭제했는데 되살아남", changed: "예전 내용으로 돌아감" },
  mayBeNewer: "복원 후 수정됐을 수 있음",
  actions: { missing: "다시 추가", back: "다시 삭제", changed: "복원 전 내용 보내기" },
  member: {
    back: "투어에서 빠졌다가 {{role}} 역할로 돌아왔어요.",
    missing: "투어에서 빠졌어요. 다시 초대해야 해요.",
    role: "{{held}} 역할이었는데 {{role}} 역할로 돌아갔어요.",
    changed: "담당 업무, 전화번호 또는 티켓에 쓰는 이름이 예전으로 돌아갔어요.",
    setRole: "역할 바꾸기",
  },
  document: {
    missing: "사라졌어요. 다시 올려야 해요.",
    back: "삭제했는데 되살아났어요.",
    changed: "파일이나 정보가 예전 것으로 돌아갔어요.",
    share: "내 사본 공유",
  },
  erased: {
    title: "지운 내용이 되살아났어요",
    text: "백업한 뒤에 지운 내용이에요. 다시 지우기 전까지는 크루가 변경 기록에서 볼 수 있어요.",
    deletedEvent: "삭제한 일정",
    wait: "이 일정을 먼저 바로잡아 주세요",
    again: "다시 지우기",
    stays: "되살아난 내용은 지워지지 않고 변경 기록에 남아요.",
  },
  flight: "복원 전 운항 상태: {{status}}",
  send_other: "변경 {{count}}건 다시 보내기",
  createAgain: "투어 다시 만들기",
  sent: "변경 사항을 크루에게 다시 보내요",
  dismiss: "이 목록 버리기",
  dismissTitle: "이 목록을 버릴까요?",
  dismissConfirm: "버리기",
  dismissText: "서버에는 없는 변경 사항이에요. 이 기기에만 남아 있을 수 있어요.",
};
