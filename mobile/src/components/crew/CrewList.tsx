import type { Member } from "@lobbycall/domain/schemas/member";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { countMembers } from "@lobbycall/domain/tours/summary";
import { createContext, memo, type ReactElement, type ReactNode, use, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { MemberRow } from "./MemberRow";
import { MemberSheet } from "./MemberSheet";
import { useMe } from "../../hooks/account/useMe";
import { useWhereabouts } from "../../hooks/location/useWhereabouts";
import { colors, radii, sizes } from "../../theme";
import { inCrewOrder } from "../../utils/crewOrder";
import { Column } from "../ui/Layout";
import { useBottomClearance } from "../ui/Screen";
import { SectionTitle } from "../ui/SectionTitle";

/** About what a phone shows under the cards above them. */
const FIRST_ROWS = 8;

type Surroundings = {
  header: ReactNode;
  footer: ReactNode;
  whereOf: ReturnType<typeof useWhereabouts>["of"];
};

/** These change with every edit and every position. As the list's props, they would draw all its rows again. */
const SurroundingsContext = createContext<Surroundings | null>(null);

const Header = () => use(SurroundingsContext)?.header;
const Footer = () => use(SurroundingsContext)?.footer;

type RowProps = { tour: TourCopy["tour"]; onOpen: (userId: string) => void };

function LocatedRow(props: RowProps & { member: Member }): ReactElement {
  return <MemberRow {...props} where={use(SurroundingsContext)?.whereOf(props.member) ?? null} />;
}

const Members = memo(function Members({ members, ...row }: RowProps & { members: Member[] }): ReactElement {
  const paddingBottom = useBottomClearance();
  return (
    <FlatList
      tabIndex={0}
      data={members}
      keyExtractor={({ userId }) => userId}
      initialNumToRender={FIRST_ROWS}
      windowSize={5}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListHeaderComponent={Header}
      renderItem={({ item, index }) => (
        <View style={[styles.row, index === 0 && styles.first, index === members.length - 1 && styles.last]}>
          <LocatedRow {...row} member={item} />
        </View>
      )}
      ListFooterComponent={Footer}
    />
  );
});

type Props = {
  copy: TourCopy;
  /** These scroll with the members, of whom there may be 500. */
  above?: ReactNode;
  below?: ReactNode;
};

export function CrewList({ copy, above, below }: Props): ReactElement {
  const { t } = useTranslation();
  const myId = useMe().user.id;
  const whereabouts = useWhereabouts(copy.tour.id);
  const members = useMemo(() => inCrewOrder(copy.members, myId), [copy.members, myId]);
  const [openedId, setOpenedId] = useState<string | null>(null);
  const opened = members.find(({ userId }) => userId === openedId);
  const count = countMembers(members);
  const invited = members.length - count;
  const header = (
    <Column gap={sizes.cardGap} style={styles.above}>
      {above}
      <SectionTitle
        title={t("crew.members", { count })}
        aside={whereabouts.summary ?? (invited > 0 ? t("crew.invitedCount", { invited }) : null)}
      />
    </Column>
  );
  const footer = <Column gap={sizes.cardGap}>{below}</Column>;
  return (
    <>
      <SurroundingsContext value={{ header, footer, whereOf: whereabouts.of }}>
        <Members tour={copy.tour} members={members} onOpen={setOpenedId} />
      </SurroundingsContext>
      {opened && <MemberSheet copy={copy} member={opened} onClose={() => setOpenedId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.margin },
  above: { marginBottom: sizes.cardGap },
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    marginBottom: sizes.cardGap,
    borderBottomColor: colors.border,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
