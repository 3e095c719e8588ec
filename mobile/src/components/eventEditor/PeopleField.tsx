import { NOBODY_ID } from "@lobbycall/domain/crew/nobody";
import { isSame } from "@lobbycall/domain/edits/merge";
import type { Member } from "@lobbycall/domain/schemas/member";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/app/useFormat";
import { toggled } from "../../utils/toggled";
import { PillRow } from "../form/PillRow";
import { Avatar, AvatarStack } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { ChoiceRow } from "../ui/ChoiceRow";
import { Disc } from "../ui/Disc";
import { PickerField } from "../ui/Field";
import { Group } from "../ui/Group";
import { Note } from "../ui/Note";
import { Pill } from "../ui/Pill";
import { Sheet } from "../ui/Sheet";

const NAMED = 2;

const withoutNobody = (ids: string[]) => ids.filter((id) => id !== NOBODY_ID);

type Props = {
  kind: "travellers" | "promoters";
  people: Member[];
  /** May hold someone who has left the tour. They are not shown, and stay until they are replaced. */
  chosen: string[];
  /** Offered as one tap each. */
  groups?: string[][];
  /** In place of the names of those chosen. */
  text?: string;
  /** Before the groups. */
  pills?: ReactNode;
  /** Something else to do with those chosen. */
  action?: { label: string; onPress: () => void };
  onChange: (chosen: string[]) => void;
};

export function PeopleField({
  kind,
  people,
  chosen,
  groups = [],
  text,
  pills,
  action,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const words = t(`editor.people.${kind}`, { returnObjects: true });
  const personOf = (id: string) => people.find(({ userId }) => userId === id);
  const nameOf = (id: string) => format.person(personOf(id));
  const offered = groups.filter((group) => !isSame(group, chosen));
  const listed = people.map(({ userId }) => userId);
  const present = chosen.filter(personOf);
  const noOne = chosen.length > 0 ? t("crew.nobody.name") : words.none;

  function summary(ids: string[]): string {
    const names = ids.map(nameOf).sort().slice(0, NAMED).join(", ");
    return ids.length > NAMED ? t("editor.people.andMore", { names, more: ids.length - NAMED }) : names;
  }

  const close = () => setIsOpen(false);
  return (
    <>
      <PickerField
        label={words.label}
        value={text || summary(present) || noOne}
        icon="chevron-forward"
        trailing={<AvatarStack names={present.map(nameOf).sort()} />}
        onPress={() => setIsOpen(true)}
      >
        {(!!pills || offered.length > 0) && (
          <PillRow>
            {pills}
            {offered.map((group) => (
              <Pill
                key={group.join()}
                icon="people-outline"
                label={summary(group)}
                onPress={() => onChange(group)}
              />
            ))}
          </PillRow>
        )}
      </PickerField>
      {isOpen && (
        <Sheet
          title={words.label}
          sub={words.meaning}
          onClose={close}
          footer={
            <>
              {action && <Button kind="link" icon="people" {...action} />}
              <Button kind="primary" size="large" label={t("common.done")} onPress={close} />
            </>
          }
        >
          {listed.length === 0 ? (
            <Note text={t("editor.people.noPromoters")} />
          ) : (
            <Group>
              <ChoiceRow
                role="checkbox"
                title={words.none}
                leading={<Disc icon={kind === "travellers" ? "people" : "lock-closed"} />}
                checked={chosen.length === 0}
                onPress={() => onChange([])}
              />
              {listed.map((id) => (
                <ChoiceRow
                  key={id}
                  role="checkbox"
                  title={nameOf(id)}
                  sub={personOf(id)?.status === "invited" ? t("editor.people.invited") : undefined}
                  leading={<Avatar name={nameOf(id)} />}
                  checked={chosen.includes(id)}
                  onPress={() => onChange(toggled(withoutNobody(chosen), id))}
                />
              ))}
            </Group>
          )}
        </Sheet>
      )}
    </>
  );
}
