import { languageOf } from "@lobbycall/domain/handoff/driverLanguage";
import type { Place } from "@lobbycall/domain/handoff/place";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LocalText } from "./LocalText";
import { useHandoff } from "../../hooks/handoff/useHandoff";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Layout";

type Props = { place: Place; text: string };

export function LocalAddress({ place, text }: Props): ReactElement {
  const { t } = useTranslation();
  const { copy } = useHandoff(place);
  return (
    <Row>
      <Column grow>
        <LocalText selectable language={languageOf(place.country)}>
          {text}
        </LocalText>
      </Column>
      <IconButton
        icon="copy-outline"
        color="primary"
        label={t("handoff.copyLocal")}
        onPress={() => copy("local")}
      />
    </Row>
  );
}
