import { columnRoleSchema, type SheetReview } from "@lobbycall/domain/schemas/sheet";
import { columnLabel } from "@lobbycall/domain/sheets/labels";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormat } from "../../hooks/app/useFormat";
import type { SheetReading } from "../../hooks/sheets/useSheetReading";
import { joined } from "../../utils/eventText";
import { ChoiceField } from "../documents/ChoiceField";
import { Button } from "../ui/Button";
import { Group } from "../ui/Group";
import { NavHeader } from "../ui/Header";
import { Row } from "../ui/Layout";
import { Note } from "../ui/Note";
import { Pill } from "../ui/Pill";
import { Screen } from "../ui/Screen";
import { SectionTitle } from "../ui/SectionTitle";
import { Text } from "../ui/Text";

type Props = { reading: SheetReading; draft: SheetReview };

/** How the file was read: which sheet, which order of day and month, and what each column holds. */
export function SheetColumns({ reading, draft: { layout, events, fileName } }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { sheetNames, columns, openDate } = layout;
  const roles = columnRoleSchema.options.map((id) => ({ id, title: columnLabel(id)[format.locale] }));
  const chooseRole = (at: number, id: string | null) =>
    reading.choose({
      columns: columns.map(({ role }, index) => (index === at ? columnRoleSchema.parse(id) : role)),
    });

  const footer = (
    <>
      <Note tone="danger" text={reading.error} />
      {events.length === 0 && <Note tone="unconfirmed" text={t("imports.sheet.noEvents")} />}
      <Button
        kind="primary"
        size="large"
        label={t("imports.sheet.toReview", { count: events.length })}
        disabled={events.length === 0 || openDate !== null}
        busy={reading.busy}
        onPress={() => reading.setStep("review")}
      />
    </>
  );
  return (
    <Screen
      header={<NavHeader title={t("imports.sheet.title")} onLeave={() => reading.setStep("choose")} />}
      footer={footer}
    >
      {sheetNames.length > 1 && (
        <>
          <SectionTitle title={t("imports.sheet.whichSheet")} />
          <Row wrap role="radiogroup" aria-label={t("imports.sheet.whichSheet")}>
            {sheetNames.map((name, sheet) => (
              <Pill
                key={sheet}
                label={name}
                selected={sheet === layout.sheet}
                onPress={() => reading.choose({ sheet, columns: undefined, dateOrder: undefined })}
              />
            ))}
          </Row>
        </>
      )}
      {openDate && (
        <>
          <SectionTitle title={t("imports.sheet.whichDate", { written: openDate.written })} />
          <Text font="sub">{t("imports.sheet.whichDateText")}</Text>
          <Row wrap>
            {(["dmy", "mdy"] as const).map((dateOrder) => (
              <Button
                key={dateOrder}
                grow
                size="large"
                label={format.fullDate(openDate[dateOrder])}
                onPress={() => reading.choose({ dateOrder })}
              />
            ))}
          </Row>
        </>
      )}
      <SectionTitle title={t("imports.sheet.columns")} aside={fileName} />
      {columns.some(({ isGuessed }) => isGuessed) && <Text font="sub">{t("imports.sheet.guessed")}</Text>}
      <Group style={reading.busy && styles.untouchable}>
        {columns.map(({ heading, examples, role, isGuessed }, at) => (
          <ChoiceField
            key={at}
            label={heading || t("imports.sheet.column", { number: at + 1 })}
            hint={joined(examples)}
            sub={joined(examples)}
            unconfirmed={isGuessed}
            choices={roles}
            chosenId={role}
            onChoose={(id) => chooseRole(at, id)}
          />
        ))}
      </Group>
    </Screen>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: "none" } });
