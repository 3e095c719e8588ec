import { valueIn } from "@lobbycall/domain/rollback/fields";
import { type Loss, stateOf } from "@lobbycall/domain/rollback/losses";
import type { Rollback } from "@lobbycall/domain/rollback/rollback";
import type { FieldValue } from "@lobbycall/domain/schemas/edit";
import { type EditedKind, KINDS } from "@lobbycall/domain/tours/kinds";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useEditWording } from "../../hooks/sync/useEditWording";
import { rulesOf } from "../../sync/editedKinds";
import { entered, fieldLines } from "../../utils/editText";
import type { ValueWording } from "../../utils/fieldText";
import { EditSubject } from "../sync/EditSubject";
import { FieldLines } from "../sync/FieldLines";
import { ChoiceRow } from "../ui/ChoiceRow";
import { Group } from "../ui/Group";
import { Column, Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";

type Props = {
  loss: Loss<EditedKind>;
  rollback: Rollback;
  /** Whether it is to be sent again. Null for someone who cannot. */
  choice: { checked: boolean; onPress: () => void } | null;
};

/** The card's heading tells these. */
const IN_SUBJECT = ["title", "city", "name", "type", "date", "legId", "timezone"];

/** What was held may name a leg, party or person that is missing too. */
function withHeldNames(wording: ValueWording, { pairs }: Rollback): ValueWording {
  const heldOf = <T,>(some: { held: T | null }[]) => some.flatMap(({ held }) => (held ? [held] : []));
  const { legs, parties, members } = wording.copy;
  const copy = {
    legs: [...legs, ...heldOf(pairs.legs)],
    parties: [...parties, ...heldOf(pairs.parties)],
    members: [...members, ...heldOf(pairs.members)],
  };
  return { ...wording, copy };
}

export function LossCard({ loss, rollback, choice }: Props): ReactElement {
  const wording = withHeldNames(useEditWording(rollback.tour.id), rollback);
  const { t } = wording;
  const { held, present, mayBeNewer } = loss;
  const kind = KINDS[loss.kind].edits.name;
  const { subjectOf, editBetween } = rulesOf(kind);
  const subject = subjectOf({ ...present, ...held });
  const state = stateOf(loss);
  const action = t(`rollback.actions.${state}`);

  const valuesOf = (record: object, fields: string[]) =>
    Object.fromEntries(fields.map((field) => [field, valueIn(record, field) as FieldValue]));

  function side(label: string, record: object, tone?: "changed"): ReactElement {
    const fields = loss.fields.filter((field) => field !== "flightStatus");
    return (
      <Column gap={2}>
        <Row>
          <Tag label={label} tone={tone} />
        </Row>
        <FieldLines lines={fieldLines(wording, valuesOf(record, fields), kind)} />
      </Column>
    );
  }

  function details(record: object): ReactElement {
    const fields = Object.keys(editBetween(null, record).set).filter((field) => !IN_SUBJECT.includes(field));
    return (
      <Column gap={2}>
        <FieldLines lines={fieldLines(wording, entered(valuesOf(record, fields)), kind)} />
      </Column>
    );
  }

  return (
    <Group testID="loss">
      <Column gap={10} style={styles.body}>
        <EditSubject subject={subject} what={t(`rollback.states.${state}`)} />
        {held && (present ? side(t("rollback.hadBeen"), held, "changed") : details(held))}
        {held && present && side(t("rollback.isNow"), present)}
        {mayBeNewer && (
          <Row>
            <Tag icon="alert-circle" label={t("rollback.mayBeNewer")} />
          </Row>
        )}
      </Column>
      {choice && (
        <ChoiceRow role="checkbox" title={action} aria-label={`${action}: ${subject.title}`} {...choice} />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({ body: { padding: 14 } });
