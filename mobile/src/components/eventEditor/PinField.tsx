import { type Pin, pinText, readPastedPin } from "@lobbycall/domain/editor/pastedPin";
import { pinAt, pinFields } from "@lobbycall/domain/editor/usedBefore";
import { type End, placeOf } from "@lobbycall/domain/handoff/place";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { EventFormState } from "../../hooks/eventEditor/useEventForm";
import { useTypedText } from "../../hooks/form/useTypedText";
import { useHandoff } from "../../hooks/handoff/useHandoff";
import { Button } from "../ui/Button";
import { TextField } from "../ui/Field";
import { Row } from "../ui/Layout";

type Props = {
  form: EventFormState;
  end: End;
  label: string;
  /** The pin that went with the old address, which can be had back. */
  droppedPin: Pin | null;
  onOwnPin: () => void;
};

export function PinField({ form, end, label, droppedPin, onOwnPin }: Props): ReactElement {
  const { t } = useTranslation();
  const name = end === "start" ? "pinText" : "destinationPinText";
  const place = placeOf(form.values, end, form.leg);
  const { pin } = place;
  const handoff = useHandoff(place);

  const { input, isFocused } = useTypedText(form, name, pin ? pinText(pin) : "", (text, before) => {
    const reading = text ? readPastedPin(text) : { pin: null };
    const isReadable = "pin" in reading;
    if (isReadable) onOwnPin();
    const isPasted = text.length > (form.values[name]?.length ?? 0) + 1;
    return {
      isReadable,
      isWhole: isPasted,
      changes: pinFields(end, isReadable ? reading.pin : pinAt(end, before)),
    };
  });
  const reading = input.value.trim() ? readPastedPin(input.value) : null;
  const failure = reading && "problem" in reading ? reading : null;
  const isUnfinished = isFocused && !form.isSubmitted && failure?.problem === "unreadable_pin";

  function setPin(chosen: Pin | null) {
    form.change({ ...pinFields(end, chosen), [name]: null });
    onOwnPin();
  }

  function hint(): string | null {
    if (droppedPin) return t("editor.pin.dropped");
    if (!pin || failure) return null;
    if (place.country === "CN") return t("editor.pin.china");
    return t("editor.pin.used", { pin: pinText(pin) });
  }

  const viewport = failure?.viewport;
  const keepable = droppedPin ?? (failure && pin);
  const actions = [
    viewport && { label: t("editor.pin.useViewport"), onPress: () => setPin(viewport) },
    keepable && { label: t("editor.pin.keep", { pin: pinText(keepable) }), onPress: () => setPin(keepable) },
    pin && !failure && { label: t("editor.pin.check"), onPress: () => handoff.open("maps") },
    (pin ?? failure) && {
      label: t(pin ? "editor.pin.remove" : "editor.pin.clear"),
      onPress: () => setPin(null),
    },
  ].filter((action) => !!action);

  return (
    <>
      <TextField
        {...input}
        label={label}
        placeholder={t("editor.pin.example")}
        error={failure && !isUnfinished ? t(`editor.pin.${failure.problem}`) : null}
        hint={hint()}
      >
        {actions.length > 0 && (
          <Row wrap gap={6}>
            {actions.map((action) => (
              <Button key={action.label} grow kind="outline" color="primary" size="small" {...action} />
            ))}
          </Row>
        )}
      </TextField>
      {handoff.sheet}
    </>
  );
}
