import { onlyInvited, type Unreached } from "@lobbycall/domain/changes/chase";
import type { FeedItem } from "@lobbycall/domain/changes/feed";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../hooks/app/useFormat";
import { useFirstFew } from "../../hooks/ui/useFirstFew";
import { useShareText } from "../../hooks/ui/useShareText";
import { subjectText } from "../../utils/changeText";
import { joined } from "../../utils/eventText";
import { sharedChangeText } from "../../utils/sharedChange";
import { PhoneButton } from "../contacts/PhoneButtons";
import { Avatar } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { Group } from "../ui/Group";
import { ListRow } from "../ui/ListRow";
import { Note } from "../ui/Note";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

const PEOPLE_AT_FIRST = 30;

type Props = { title: string; saves: FeedItem[]; left: Unreached[]; copy: TourCopy; onClose: () => void };

/** Those who have yet to see these saves, and the ways to reach them. */
export function ChaseSheet({ title, saves, left, copy, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const share = useShareText();
  const entries = saves.flatMap((save) => save.entries);
  const [shown, more] = useFirstFew([...left, ...onlyInvited(entries, copy)], PEOPLE_AT_FIRST);
  // It starts with the same event as the line on Today, and as the row of anyone who missed it all.
  const subject = subjectText(t, [...(left[0]?.missed ?? []), ...entries]);
  const footer = (
    <Button
      icon="share-outline"
      label={t("changes.chase.share")}
      onPress={() => share(sharedChangeText(saves, { t, format, copy }))}
    />
  );
  return (
    <Sheet title={title} sub={subject} footer={footer} onClose={onClose}>
      {shown.length === 0 ? (
        <Note tone="saved" text={t("changes.chase.nobodyLeft")} />
      ) : (
        <>
          <Text font="label" color="body">
            {t("changes.chase.left")}
          </Text>
          {/* Without any phone the list has no button, and a keyboard could not scroll it. */}
          <View tabIndex={0}>
            <Group>
              {shown.map(({ member, missed }) => {
                const { userId, job, phone, status } = member;
                const name = format.person(member);
                const theirs = subjectText(t, missed);
                return (
                  <ListRow
                    key={userId}
                    testID="not-seen-row"
                    leading={<Avatar name={name} />}
                    title={name}
                    sub={joined([
                      status === "invited" && t("crew.invited"),
                      job,
                      theirs !== subject && theirs,
                      !phone && t("changes.chase.noPhone"),
                    ])}
                    actions={
                      phone !== null && (
                        <>
                          <PhoneButton action="message" variant="icon" name={name} phone={phone} />
                          <PhoneButton action="call" variant="icon" name={name} phone={phone} />
                        </>
                      )
                    }
                  />
                );
              })}
            </Group>
          </View>
          {more}
        </>
      )}
    </Sheet>
  );
}
