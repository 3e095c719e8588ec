import { itineraryOf } from "@lobbycall/domain/day/itinerary";
import { myZone } from "@lobbycall/domain/day/today";
import { countryOf } from "@lobbycall/domain/handoff/place";
import { isStale } from "@lobbycall/domain/location/share";
import type { Member } from "@lobbycall/domain/schemas/member";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CompassReading } from "./CompassReading";
import { useMe } from "../../hooks/account/useMe";
import { useFormat } from "../../hooks/app/useFormat";
import { useNow } from "../../hooks/app/useNow";
import { useHandoff } from "../../hooks/handoff/useHandoff";
import { usePositions } from "../../hooks/location/usePositions";
import { SyncBanner } from "../sync/SyncBanner";
import { Avatar } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { Group } from "../ui/Group";
import { NavHeader } from "../ui/Header";
import { ListRow } from "../ui/ListRow";
import { Note } from "../ui/Note";
import { Screen } from "../ui/Screen";

type Props = { copy: TourCopy; member: Member };

export function CrewFinder({ copy, member }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const myId = useMe().user.id;
  const { positions, status, retry } = usePositions(copy.tour.id);
  const [mine, theirs] = [myId, member.userId].map((id) => positions.find(({ userId }) => userId === id));
  const name = format.person(member);
  const country = countryOf(myZone(itineraryOf(copy, myId), now));
  const handoff = useHandoff({
    name,
    address: null,
    localAddress: null,
    pin: theirs ?? null,
    country,
    unconfirmed: false,
  });

  const header = (
    <>
      <NavHeader title={t("location.find")} />
      <SyncBanner tourId={copy.tour.id} />
    </>
  );
  const footer = theirs && (
    <Button
      size="large"
      kind="primary"
      icon="navigate"
      label={t("location.directions")}
      onPress={() => handoff.open("directions")}
    />
  );
  return (
    <Screen header={header} footer={footer} scrollProps={{ tabIndex: 0 }}>
      <Group>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          sub={
            theirs &&
            t("location.updated", {
              age: format.ago(theirs.updatedAt, now),
              accuracy: format.distance(theirs.accuracyM),
            })
          }
        />
      </Group>
      {theirs && isStale(theirs, now) && <Note tone="changed" text={t("location.stale")} />}
      {!theirs && status === "answered" && <Note text={t("location.notSharing", { name })} />}
      {status === "failed" && (
        <Note tone="changed" icon="cloud-offline" text={t("location.notFetched", { name })}>
          <Button size="small" kind="outline" label={t("common.retry")} onPress={retry} />
        </Note>
      )}
      {theirs && !mine && <Note text={t("location.noDistance")} />}
      <CompassReading from={mine} to={theirs === mine ? undefined : theirs} />
      {handoff.sheet}
    </Screen>
  );
}
