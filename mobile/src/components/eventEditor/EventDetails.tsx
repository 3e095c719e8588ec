import { LIMITS } from "@lobbycall/domain/limits";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { EventTextField } from "./EventTextField";
import { FlagBox } from "./FlagBox";
import { LegField } from "./LegChoice";
import type { EventFormState } from "../../hooks/eventEditor/useEventForm";
import { FormTextField } from "../form/FormTextField";
import { PickerField } from "../ui/Field";
import { Group } from "../ui/Group";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

/** These fields have no room for a box of their own, and are seldom in doubt. */
const OTHER_FLAGS = ["title", "date", "timezone", "endTimezone", "notes"] as const;

type Props = { form: EventFormState };

export const TitleSection = memo(function TitleSection({ form }: Props): ReactElement {
  const { t } = useTranslation();
  const title = { label: t("fields.title"), unconfirmed: form.isFlagged("title") };
  return (
    <Group>
      {form.mayEdit("title") ? (
        <FormTextField
          {...title}
          form={form}
          name="title"
          max={LIMITS.title}
          untypedText={form.values.title}
        />
      ) : (
        <PickerField {...title} value={form.values.title} />
      )}
      {form.shows("flightNumber") && (
        <EventTextField
          form={form}
          name="flightNumber"
          max={LIMITS.name}
          label={t("editor.event.flightNumber")}
          placeholder={t("editor.event.flightExample")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </Group>
  );
});

export const DetailsSection = memo(function DetailsSection({ form }: Props): ReactElement {
  const { t } = useTranslation();
  const placeholder = t("editor.optional");
  return (
    <>
      <Group>
        {form.shows("carrier") && (
          <EventTextField
            form={form}
            name="carrier"
            max={LIMITS.place}
            label={t("fields.carrier")}
            placeholder={placeholder}
          />
        )}
        <EventTextField
          multiline
          form={form}
          name="notes"
          max={LIMITS.notes}
          label={t("fields.notes")}
          placeholder={placeholder}
          accessory={null}
        />
      </Group>
      <Group>
        {form.mayEdit("legId") && <LegField form={form} />}
        <Column style={styles.flags}>
          <Text font="caption">{t("editor.flag.others")}</Text>
          <Row wrap gap={0}>
            {OTHER_FLAGS.filter((flag) => form.shows(flag) || form.isFlagged(flag)).map((flag) => (
              <FlagBox key={flag} named form={form} flag={flag} field={t(`fields.${flag}`)} />
            ))}
          </Row>
        </Column>
      </Group>
    </>
  );
});

const styles = StyleSheet.create({ flags: { paddingTop: 9, paddingHorizontal: 14 } });
