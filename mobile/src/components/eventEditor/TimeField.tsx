import { END_INPUTS } from "@lobbycall/domain/editor/formValues";
import type { End } from "@lobbycall/domain/handoff/place";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FlagBox } from "./FlagBox";
import type { EventFormState } from "../../hooks/eventEditor/useEventForm";
import { useTimeField } from "../../hooks/eventEditor/useTimeField";
import { FormTextField } from "../form/FormTextField";
import { Button } from "../ui/Button";
import { Row } from "../ui/Layout";
import { Note } from "../ui/Note";

type Props = { form: EventFormState; end: End; label: string };

export function TimeField({ form, end, label }: Props): ReactElement {
  const { t } = useTranslation();
  const { input, error, hint, caution, offers = [] } = useTimeField(form, end);
  const flag = END_INPUTS[end].local;
  const buttons = offers.length > 0 && (
    <Row wrap>
      {offers.map((offer) => (
        <Button key={offer.label} grow kind="outline" color="primary" size="small" {...offer} />
      ))}
    </Row>
  );
  return (
    <FormTextField
      {...input}
      label={label}
      placeholder={t(end === "start" ? "editor.time.example" : "editor.optional")}
      keyboardType="numbers-and-punctuation"
      error={error}
      hint={hint}
      unconfirmed={form.isFlagged(flag)}
      accessory={<FlagBox form={form} flag={flag} field={label} />}
    >
      {caution ? (
        <Note tone="changed" text={caution}>
          {buttons}
        </Note>
      ) : (
        buttons
      )}
    </FormTextField>
  );
}
