import { END_INPUTS } from "@lobbycall/domain/editor/formValues";
import { type Pin, pinText, readPastedPin } from "@lobbycall/domain/editor/pastedPin";
import { hasUncheckedPin, pinInQuestion } from "@lobbycall/domain/editor/pinQuestion";
import {
  confirmPin,
  droppedByAddress,
  leavePin,
  setPin,
  typePin,
} from "@lobbycall/domain/editor/placeActions";
import { type End, placeOf } from "@lobbycall/domain/handoff/place";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { EventFormState } from "../../hooks/eventEditor/useEventForm";
import { useTypedText } from "../../hooks/eventEditor/useTypedText";
import { usePlaceSearch } from "../../hooks/form/usePlaceSearch";
import { useHandoff } from "../../hooks/handoff/useHandoff";
import { FormTextField } from "../form/FormTextField";
import { Button } from "../ui/Button";
import { Row } from "../ui/Layout";

type Props = { form: EventFormState; end: End; label: string };

export function PinField({ form, end, label }: Props): ReactElement {
  const { t } = useTranslation();
  const droppedPin = droppedByAddress(form.values, end);
  const place = placeOf(form.values, end, form.leg);
  const { pin } = place;
  // An app that takes only text would show the address, and prove nothing of the pin.
  const handoff = useHandoff({ ...place, name: null, address: null, localAddress: null });
  const { search } = usePlaceSearch(hasUncheckedPin(form.values, end));
  const far = pinInQuestion(end, form.values, { ...form, measureFarPin: search?.measureFarPin });

  const { input, text, isFocused } = useTypedText(form, END_INPUTS[end].pinText, pin ? pinText(pin) : "", {
    type: (typed) => typePin(end, typed),
    leave: leavePin(end),
  });
  const reading = text.trim() ? readPastedPin(text, place.country) : null;
  const failure = reading && "problem" in reading ? reading : null;
  const isUnfinished = isFocused && !form.isSubmitted && failure?.problem === "unreadable_pin";

  const choose = (chosen: Pin | null) => form.act(setPin(end, chosen));

  function error(): string | null {
    if (failure) return isUnfinished ? null : t(`editor.pin.${failure.problem}`);
    return far && t(far.city === null ? "editor.pin.farFromZone" : "editor.pin.farFromCity", far);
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
    far && !failure && { label: t("editor.pin.confirm"), onPress: () => form.act(confirmPin(end)) },
    viewport && { label: t("editor.pin.useViewport"), onPress: () => choose(viewport) },
    keepable && { label: t("editor.pin.keep", { pin: pinText(keepable) }), onPress: () => choose(keepable) },
    pin && !failure && { label: t("editor.pin.check"), onPress: () => handoff.open("maps") },
    (pin ?? failure) && {
      label: t(pin ? "editor.pin.remove" : "editor.pin.clear"),
      onPress: () => choose(null),
    },
  ].filter((action) => !!action);

  return (
    <>
      <FormTextField
        {...input}
        label={label}
        placeholder={t("editor.pin.example")}
        error={error()}
        hint={hint()}
      >
        {actions.length > 0 && (
          <Row wrap gap={6}>
            {actions.map((action) => (
              <Button key={action.label} grow kind="outline" color="primary" size="small" {...action} />
            ))}
          </Row>
        )}
      </FormTextField>
      {handoff.sheet}
    </>
  );
}
