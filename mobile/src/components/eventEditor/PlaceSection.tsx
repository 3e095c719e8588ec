import type { Pin } from "@lobbycall/domain/editor/pastedPin";
import { type KnownPlace, pinAt, pinFields } from "@lobbycall/domain/editor/usedBefore";
import { type End, END_FIELDS } from "@lobbycall/domain/handoff/place";
import { LIMITS } from "@lobbycall/domain/limits";
import { airportCodeIn } from "@lobbycall/domain/places/airportCode";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { EventTextField } from "./EventTextField";
import { PinField } from "./PinField";
import type { EventFormState } from "../../hooks/eventEditor/useEventForm";
import type { PlaceSuggestions } from "../../hooks/eventEditor/usePlaceSuggestions";
import { addressUnderName } from "../../utils/eventText";
import { Matches } from "../form/Matches";
import { PillRow } from "../form/PillRow";
import { Group } from "../ui/Group";
import { Pill } from "../ui/Pill";

type Props = { form: EventFormState; end: End; suggestions: PlaceSuggestions };

export function PlaceSection({ form, end, suggestions }: Props): ReactElement {
  const { t } = useTranslation();
  const fields = END_FIELDS[end];
  const words = t(`editor.where.${form.shows("destinationName") ? end : "only"}`, { returnObjects: true });
  // A pin beats the text beside it, so one that came with the old address must not outlive it.
  const [isPinOwn, setIsPinOwn] = useState(false);
  const [droppedPin, setDroppedPin] = useState<Pin | null>(null);

  const name = form.values[fields.name];
  const isEmpty = name === null;
  const isOffering = isEmpty ? form.values[fields.address] === null : suggestions.typingAt === end;
  const code = suggestions.unknownCodeAt(end);
  const matches = (isOffering ? suggestions.at(end) : []).map((place) => ({
    title: place.name,
    sub: addressUnderName(place),
    icon: airportCodeIn(place.name) ? ("airplane-outline" as const) : ("time-outline" as const),
    onPress: () => fill(place),
  }));

  function settlePin(isOwn: boolean) {
    setIsPinOwn(isOwn);
    setDroppedPin(null);
  }
  function fill(place: KnownPlace) {
    suggestions.fill(end, place);
    settlePin(false);
  }
  function typeName(text: string) {
    form.change({ [fields.name]: text || null });
    suggestions.setTypingAt(end);
  }
  function typeAddress(text: string) {
    const stale = isPinOwn ? null : pinAt(end, form.values);
    if (stale) setDroppedPin(stale);
    form.change({ [fields.address]: text || null, ...(stale && pinFields(end, null)) });
    suggestions.setTypingAt(null);
  }

  const pills = (
    <PillRow>
      {matches.map(({ title, icon, onPress }, index) => (
        <Pill
          key={index}
          icon={icon}
          label={airportCodeIn(title) ?? title}
          aria-label={title}
          onPress={onPress}
        />
      ))}
    </PillRow>
  );
  return (
    <Group>
      <EventTextField
        // It wraps, to show an airport's whole name, but Enter adds no line.
        multiline
        blurOnSubmit
        form={form}
        name={fields.name}
        max={LIMITS.place}
        label={words.name}
        placeholder={t(
          form.values.type === "journey_flight" ? "editor.where.airportExample" : "editor.where.example",
        )}
        hint={code && t("editor.where.unknownAirport", { code })}
        autoCorrect={false}
        autoCapitalize="words"
        onChangeText={typeName}
        onSubmitEditing={() => suggestions.fillTypedCode(end)}
        onBlur={() => suggestions.isSurelyCode(end) && suggestions.fillTypedCode(end)}
      >
        {matches.length > 0 && (isEmpty ? pills : <Matches matches={matches} />)}
      </EventTextField>
      <EventTextField
        multiline
        form={form}
        name={fields.address}
        max={LIMITS.address}
        label={words.address}
        placeholder={t(end === "start" ? "editor.where.addToConfirm" : "editor.optional")}
        autoCorrect={false}
        onChangeText={typeAddress}
      />
      <PinField
        form={form}
        end={end}
        label={words.pin}
        droppedPin={droppedPin}
        onOwnPin={() => settlePin(true)}
      />
    </Group>
  );
}
