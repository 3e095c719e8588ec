import { may } from "@lobbycall/domain/access/permissions";
import type { Member } from "@lobbycall/domain/schemas/member";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/account/useMe";
import { useFormat } from "../../hooks/app/useFormat";
import { Avatar } from "../ui/Avatar";
import { ListRow } from "../ui/ListRow";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

type Props = {
  copy: TourCopy;
  member: Member;
  /** Null unless they share their location. */
  where: { text: string; findButton?: ReactElement } | null;
  onManage: (userId: string) => void;
};

export function MemberRow({ copy: { tour, events }, member, where, onManage }: Props): ReactElement {
  const { t } = useTranslation();
  const name = useFormat().person(member);
  const isMe = useMe().user.id === member.userId;

  function describe(): ReactNode {
    if (member.status === "invited") return t("crew.invited");
    if (where) return where.text;
    const showsCount = member.role === "promoter" && (isMe || may(tour.role, "seeEverything"));
    const connected = showsCount && events.filter((event) => event.connectedUserIds.includes(member.userId));
    return (
      <>
        {!!member.displayName && !!member.email && (
          <Text font="sub" numberOfLines={1}>
            {member.email}
          </Text>
        )}
        {connected && <Text font="sub">{t("crew.connectedEvents", { count: connected.length })}</Text>}
      </>
    );
  }

  return (
    <ListRow
      testID="member-row"
      leading={<Avatar name={name} />}
      title={isMe ? t("crew.you", { name }) : name}
      sub={describe()}
      trailing={
        <Tag
          label={t(`common.roles.${member.role}`)}
          tone={member.role === "owner" ? "primary" : "neutral"}
        />
      }
      mark={null}
      actions={where?.findButton}
      onPress={may(tour.role, "manageCrew") && !isMe ? () => onManage(member.userId) : undefined}
    />
  );
}
