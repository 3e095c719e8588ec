import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FlagBox } from "./FlagBox";
import type { EventFormState } from "../../hooks/eventEditor/useEventForm";
import { type Edge, useTimeField } from "../../hooks/eventEditor/useTimeField";
import { Button } from "../ui/Button";
import { TextField } from "../ui/Field";
import { Row } from "../ui/Layout";
import { Note } from "../ui/Note";

type Props = { form: EventFormState; edge: Edge; label: string };

export function TimeField({ form, edge, label }: Props): ReactElement {
  const { t } = useTranslation();
  const { input, error, hint, caution, offers = [] } = useTimeField(form, edge);
  return (
    <TextField
      {...input}
      label={label}
      placeholder={t(edge === "startLocal" ? "editor.time.example" : "editor.optional")}
      keyboardType="numbers-and-punctuation"
      error={error}
      hint={hint}
      unconfirmed={form.isFlagged(edge)}
      accessory={<FlagBox form={form} flag={edge} field={label} />}
    >
      {offers.length > 0 ? (
        <Row wrap>
          {offers.map((offer) => (
            <Button key={offer.label} grow kind="outline" color="primary" size="small" {...offer} />
          ))}
        </Row>
      ) : (
        caution && <Note tone="changed" text={caution} />
      )}
    </TextField>
  );
}
