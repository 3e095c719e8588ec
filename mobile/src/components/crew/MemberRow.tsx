import { may } from "@lobbycall/domain/access/permissions";
import type { Member } from "@lobbycall/domain/schemas/member";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/account/useMe";
import { useAppState } from "../../hooks/app/useAppState";
import { useFormat } from "../../hooks/app/useFormat";
import { PhoneButton } from "../contacts/PhoneButtons";
import { Avatar } from "../ui/Avatar";
import { Icon } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

type Props = {
  tour: TourCopy["tour"];
  member: Member;
  /** Null unless they share their location. */
  where: { text: string; findButton?: ReactElement } | null;
  onOpen: (userId: string) => void;
};

function ConnectedEvents({ tourId, userId }: Pick<Member, "tourId" | "userId">): ReactElement {
  const { t } = useTranslation();
  const events = useAppState(({ copies }) => copies[tourId]?.events) ?? [];
  const count = events.filter((event) => event.connectedUserIds.includes(userId)).length;
  return <Text font="sub">{t("crew.connectedEvents", { count })}</Text>;
}

export const MemberRow = memo(function MemberRow({ tour, member, where, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useFormat().person(member);
  const { userId, job, phone } = member;
  const isMe = useMe().user.id === userId;
  const canCall = !isMe && phone !== null;
  const open = () =>
    isMe ? navigation.navigate("MemberEditor", { tourId: tour.id, userId }) : onOpen(userId);

  function describe(): ReactNode {
    if (member.status === "invited") return <Text font="sub">{t("crew.invited")}</Text>;
    if (where) return <Text font="sub">{where.text}</Text>;
    const showsCount = member.role === "promoter" && (isMe || may(tour.role, "seeEverything"));
    return (
      <>
        {!job && !!member.displayName && !!member.email && (
          <Text font="sub" numberOfLines={1}>
            {member.email}
          </Text>
        )}
        {showsCount && <ConnectedEvents tourId={tour.id} userId={userId} />}
      </>
    );
  }

  return (
    <ListRow
      testID="member-row"
      leading={<Avatar name={name} />}
      title={isMe ? t("crew.you", { name }) : name}
      sub={
        <>
          {!!job && (
            <Text font="sub" color="body">
              {job}
            </Text>
          )}
          {describe()}
        </>
      }
      trailing={
        <Tag
          label={t(`common.roles.${member.role}`)}
          tone={member.role === "owner" ? "primary" : "neutral"}
        />
      }
      mark={isMe ? <Icon name="create-outline" size={22} color="primary" /> : null}
      actions={
        (where?.findButton ?? canCall) && (
          <>
            {where?.findButton}
            {canCall && <PhoneButton action="call" variant="icon" name={name} phone={phone} />}
          </>
        )
      }
      onPress={isMe || canCall || may(tour.role, "plan") ? open : undefined}
    />
  );
});
