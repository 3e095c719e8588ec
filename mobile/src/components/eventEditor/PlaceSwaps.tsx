import type { Swap } from "@lobbycall/domain/editor/copyDay";
import { readSharedPlace } from "@lobbycall/domain/editor/sharedPlace";
import { LIMITS } from "@lobbycall/domain/limits";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { CopiesState } from "../../hooks/eventEditor/useCopies";
import { EVENT_LOOKS } from "../../theme/eventTypes";
import { Disc } from "../ui/Disc";
import { TextField } from "../ui/Field";
import { Group } from "../ui/Group";
import { ListRow } from "../ui/ListRow";

type Props = { state: CopiesState };

const LOOKS = { venue: EVENT_LOOKS.show, hotel: EVENT_LOOKS.hotel_checkin };

function PlaceQuestion({ swap: { key, role, leg, from }, state }: Props & { swap: Swap }): ReactElement {
  const { t } = useTranslation();
  const { name = "", address = "" } = state.typed[key] ?? {};
  function typeAddress(text: string) {
    const shared = readSharedPlace(text);
    state.type(key, { name: shared?.name ?? name, address: shared?.address ?? text });
  }
  return (
    <Group>
      <TextField
        label={t(`editor.copy.${role}.name`, { city: leg.city })}
        placeholder={t("editor.copy.inPlaceOf", { place: from.name ?? from.address })}
        value={name}
        maxLength={LIMITS.place}
        autoCorrect={false}
        autoCapitalize="words"
        onChangeText={(text) => state.type(key, { name: text, address })}
      />
      <TextField
        multiline
        label={t(`editor.copy.${role}.address`)}
        placeholder={t("editor.optional")}
        value={address}
        maxLength={LIMITS.address}
        autoCorrect={false}
        onChangeText={typeAddress}
      />
    </Group>
  );
}

/** The new leg's venue and hotel, and a question for each that it does not have yet. */
export function PlaceSwaps({ state }: Props): ReactElement {
  const { t } = useTranslation();
  const known = state.swaps.flatMap(({ key, role, from, to }) =>
    to ? (
      <ListRow
        key={key}
        leading={<Disc tile {...LOOKS[role]} />}
        title={to.name ?? to.address ?? ""}
        sub={t("editor.copy.inPlaceOf", { place: from.name ?? from.address })}
      />
    ) : (
      []
    ),
  );
  return (
    <>
      {known.length > 0 && <Group>{known}</Group>}
      {state.swaps.map((swap) => !swap.to && <PlaceQuestion key={swap.key} swap={swap} state={state} />)}
    </>
  );
}
