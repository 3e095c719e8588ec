import { promoterIdsOf } from "@lobbycall/domain/crew/nobody";
import type { EventFields } from "@lobbycall/domain/inputs/event";
import { LIMITS } from "@lobbycall/domain/limits";
import type { Member } from "@lobbycall/domain/schemas/member";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { useMe } from "../../hooks/account/useMe";
import type { ReasonState } from "../../hooks/offers/useReason";
import { Button } from "../ui/Button";
import { ChoiceRow } from "../ui/ChoiceRow";
import { TextField } from "../ui/Field";
import { Group } from "../ui/Group";

type Props = {
  reason: ReasonState;
  /** Those that the save changes. */
  events: Pick<EventFields, "connectedUserIds">[];
  members: Member[];
  startsOpen?: boolean;
};

export function ReasonField({ reason, events, members, startsOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const myId = useMe().user.id;
  const { text, tellPromoters } = useStore(reason.store);
  const [wasOpened, setOpened] = useState(false);
  if (!startsOpen && !wasOpened && text === "") {
    return (
      <Button
        kind="link"
        size="small"
        icon="chatbox-outline"
        label={t("offers.reason.add")}
        onPress={() => setOpened(true)}
        style={styles.closed}
      />
    );
  }

  const promoters = promoterIdsOf(members).filter((id) => id !== myId);
  const hasPromoter = events.some(({ connectedUserIds }) =>
    promoters.some((id) => connectedUserIds.includes(id)),
  );
  return (
    <Group style={styles.open}>
      <TextField
        label={t("offers.reason.label")}
        placeholder={t("offers.reason.example")}
        value={text}
        error={
          text.trim().length > LIMITS.reason ? t("offers.reason.tooLong", { most: LIMITS.reason }) : null
        }
        autoFocus={wasOpened}
        returnKeyType="done"
        onFocus={() => setOpened(true)}
        onChangeText={(typed) => reason.store.setState({ text: typed })}
      />
      {hasPromoter && (
        <ChoiceRow
          role="checkbox"
          title={t("offers.reason.tellPromoters")}
          sub={t("offers.reason.tellPromotersHint")}
          checked={tellPromoters}
          onPress={() => reason.store.setState({ tellPromoters: !tellPromoters })}
        />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  // The target reaches into the gaps around it, since a footer above the keyboard has little room.
  closed: { marginVertical: -8 },
  open: { width: "100%" },
});
