import type { AppKind } from "@lobbycall/domain/handoff/apps";
import type { AppOffer } from "@lobbycall/domain/handoff/offers";
import type { Place } from "@lobbycall/domain/handoff/place";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/app/useFormat";
import { addressUnderName } from "../../utils/eventText";
import { toneOfName } from "../../utils/initials";
import { Button } from "../ui/Button";
import { Disc } from "../ui/Disc";
import { Group } from "../ui/Group";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Layout";
import { ListRow } from "../ui/ListRow";
import { Note } from "../ui/Note";
import { SectionTitle } from "../ui/SectionTitle";
import { Sheet } from "../ui/Sheet";
import { Tag, UnconfirmedTag } from "../ui/Tag";

type Props = {
  place: Place;
  groups: { kind: AppKind; offers: AppOffer[] }[];
  failed?: AppOffer;
  isRemembered: (offer: AppOffer) => boolean;
  onChoose: (offer: AppOffer) => void;
  onShowDriver?: () => void;
  onClose: () => void;
};

export function AppChooser({
  place,
  groups,
  failed,
  isRemembered,
  onChoose,
  onShowDriver,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const showDriver = () => {
    onClose();
    onShowDriver?.();
  };
  return (
    <Sheet
      title={place.name ?? place.address ?? t("handoff.maps.long")}
      sub={place.name && addressUnderName(place)}
      onClose={onClose}
      footer={
        onShowDriver && (
          <Button
            size="large"
            kind="outline"
            icon="expand"
            label={t("handoff.driver")}
            onPress={showDriver}
          />
        )
      }
    >
      {place.unconfirmed && (
        <Row>
          <UnconfirmedTag />
        </Row>
      )}
      <Note tone="danger" text={failed && t("handoff.failed", { app: failed.app.name[locale] })} />
      {groups
        .filter(({ offers }) => offers.length > 0)
        .map(({ kind, offers }) => (
          <Fragment key={kind}>
            <SectionTitle title={t(`handoff.${kind}.long`)} />
            <Group>
              {offers.map((offer) => (
                <ListRow
                  key={offer.app.id}
                  leading={
                    <Disc tile icon={kind === "taxi" ? "car" : "navigate"} tone={toneOfName(offer.app.id)} />
                  }
                  title={offer.app.name[locale]}
                  trailing={isRemembered(offer) && <Tag label={t("handoff.lastUsed")} tone="primary" />}
                  mark={<Icon name="open-outline" color="muted" />}
                  onPress={() => onChoose(offer)}
                />
              ))}
            </Group>
            {kind === "taxi" && <Note icon="copy" text={place.address && t("handoff.willCopy")} />}
          </Fragment>
        ))}
    </Sheet>
  );
}
