import { typeAddress, typeName } from "@lobbycall/domain/editor/placeActions";
import { type End, END_FIELDS } from "@lobbycall/domain/handoff/place";
import { LIMITS } from "@lobbycall/domain/limits";
import { airportCodeIn } from "@lobbycall/domain/places/airportCode";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EventTextField } from "./EventTextField";
import { LocalAddressField, needsLocalAddress } from "./LocalAddressField";
import { OldPlaceNote } from "./OldPlaceNote";
import { PinField } from "./PinField";
import type { EventFormState } from "../../hooks/eventEditor/useEventForm";
import type { PlaceSuggestions } from "../../hooks/eventEditor/usePlaceSuggestions";
import { addressUnderName, joined } from "../../utils/eventText";
import { Matches } from "../form/Matches";
import { PillRow } from "../form/PillRow";
import { Group } from "../ui/Group";
import { Pill } from "../ui/Pill";

type Props = { form: EventFormState; end: End; suggestions: PlaceSuggestions };

export const PlaceSection = memo(function PlaceSection({ form, end, suggestions }: Props): ReactElement {
  const { t } = useTranslation();
  const fields = END_FIELDS[end];
  const words = t(`editor.where.${form.shows("destinationName") ? end : "only"}`, { returnObjects: true });

  const name = form.values[fields.name];
  const isEmpty = name === null;
  const isOffering = isEmpty ? form.values[fields.address] === null : suggestions.typingAt === end;
  const doubt = suggestions.doubtAt(end);
  const matches = (isOffering ? suggestions.at(end) : []).map((place) => ({
    title: place.name,
    sub: joined([addressUnderName(place), suggestions.isAirfield(place) && t("editor.where.noFlights")]),
    icon: airportCodeIn(place.name) ? ("airplane-outline" as const) : ("time-outline" as const),
    onPress: () => suggestions.fill(end, place),
  }));

  function changeName(text: string) {
    form.act(typeName(end, text));
    suggestions.setTypingAt(end);
  }
  function changeAddress(text: string) {
    form.act(typeAddress(end, text));
    suggestions.setTypingAt(null);
  }

  const pills = (
    <PillRow>
      {matches.map(({ title, icon, onPress }, index) => (
        <Pill
          key={`${index} ${title}`}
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
        hint={doubt && t(`editor.where.${doubt.why}`, doubt)}
        autoCorrect={false}
        autoCapitalize="words"
        onChangeText={changeName}
        onSubmitEditing={() => suggestions.finish(end)}
        onBlur={() => suggestions.leave(end)}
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
        onChangeText={changeAddress}
      >
        <OldPlaceNote form={form} end={end} />
      </EventTextField>
      {needsLocalAddress(form, end) && <LocalAddressField form={form} end={end} label={words.local} />}
      <PinField form={form} end={end} label={words.pin} />
    </Group>
  );
});
