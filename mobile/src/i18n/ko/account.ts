import type { account as english } from "../en/account";
import type { Korean } from "../korean";

export const account: Korean<typeof english> = {
  email: "이메일 주소",
  language: "언어",
  languages: { en: "English", ko: "한국어" },
  welcome: {
    lobbyCall: "로비콜",
    title: "투어의 모든 일정,\n다 함께 한눈에",
    text: "다음 이동, 변경 사항, 오늘의 티켓까지 투어 팀 모두가 같이 봐요.",
    send: "이메일로 코드 받기",
    or: "또는",
    server: "서버: {{name}}",
    chooseServer: "팀 서버 입력하기",
    invited: "투어에 초대받았어요. 이메일로 로그인하면 참여할 수 있어요.",
    openInApp: "앱에서 열기",
    decline: "참여 안 함",
    expired: "로그인이 만료됐어요. 새 소식을 받고 수정한 내용을 보내려면 다시 로그인해 주세요.",
    openSaved: "저장된 일정 보기",
  },
  code: {
    title: "메일함을 확인해 주세요",
    text: "아래 주소로 보낸 6자리 코드를 입력해 주세요.",
    label: "6자리 코드",
    wait: "0:{{seconds}} 후 다시 받기",
    resend: "다시 받기",
    sentAgain: "새 코드를 보냈어요. 이전 코드는 쓸 수 없어요.",
    usedUp: "여러 번 틀려서 이 코드는 더 이상 쓸 수 없어요. 새 코드를 받아 주세요.",
    changeEmail: "이메일 변경",
    signIn: "로그인",
  },
  profile: {
    title: "프로필",
    welcome: "크루에게 어떤 이름으로 보일까요?",
    why: "이름은 크루 목록과 내가 바꾼 변경 사항에 표시돼요.",
    name: "이름",
    continue: "계속",
  },
  server: {
    title: "우리 팀 서버",
    text: "로비콜은 팀마다 서버를 따로 운영해요. 주소를 입력하거나 초대 링크를 붙여 넣어 주세요.",
    askTitle: "이 서버를 사용할까요?",
    askText:
      "아래 서버에서 온 초대예요. 서버 운영자는 내 이메일과 입력한 내용을 볼 수 있으니 우리 팀 서버가 맞는지 확인해 주세요.",
    address: "서버 주소",
    use: "이 서버 사용",
    malformed: "tour.example.com 같은 주소를 입력해 주세요.",
    notFound: "이 주소에서 로비콜 서버를 찾지 못했어요. 주소와 연결 상태를 확인해 주세요.",
    needsHttps:
      "이 주소에서 로비콜 서버를 찾지 못했어요. 휴대폰은 대부분의 http 주소를 차단하니 https 주소를 받아 주세요.",
    unencrypted: "암호화되지 않는 주소예요. 믿을 수 있는 네트워크에서만 사용해 주세요.",
  },
  join: {
    title: "투어 참여",
    text: "초대받은 8자리 코드를 입력하거나 초대 링크를 붙여 넣어 주세요.",
    submit: "참여하기",
  },
};
