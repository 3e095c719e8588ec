import { entryLabels } from "@lobbycall/domain/events/labels";

import type { fields as english } from "../en/fields";
import type { Korean } from "../korean";

export const fields: Korean<typeof english> = {
  ...entryLabels("ko"),
  city: "도시",
  countryCode: "국가",
  startDate: "첫날",
  endDate: "마지막 날",
  sortIndex: "순서",
  name: "투어 이름",
  partyName: "팀 이름",
  userIds: "인원",
  defaultTimezone: "시간대",
  reason: "변경 사유",
  other: "기타 항목",
};
