import { may } from "@lobbycall/domain/access/permissions";
import type { Tour, TourStatus } from "@lobbycall/domain/schemas/tour";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useActions } from "../../hooks/app/useActions";
import { usePremiumCall } from "../../hooks/plans/usePremium";
import { useConfirm } from "../../hooks/ui/useFeedback";
import { useTask } from "../../hooks/ui/useTask";
import type { StackNavigation } from "../../types/navigation";
import { Group } from "../ui/Group";
import { ListRow } from "../ui/ListRow";
import { Sheet } from "../ui/Sheet";

type Fate = TourStatus | "deleted";

/** Archives, unarchives or deletes. `release` lets the screen go although its form has unsaved text. */
export function useTourFate(tour: Tour, release: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const actions = useActions();
  const confirm = useConfirm();
  const withSlot = usePremiumCall();

  return useTask(async (fate: Fate) => {
    if (fate !== "deleted") {
      const change = actions.setTourStatus(tour.id, fate);
      // The limit is the owner's, so an editor has nothing to buy.
      return tour.role === "owner" ? withSlot(change) : change;
    }
    const question = {
      title: t("editor.tour.deleteTitle"),
      text: t("editor.tour.deleteText", { name: tour.name }),
    };
    if (!(await confirm({ ...question, confirm: t("editor.tour.delete"), destructive: true }))) return;
    await actions.deleteTour(tour.id);
    release();
    navigation.popTo("Tabs", { screen: "Tours" });
  });
}

type Props = { tour: Tour; onChoose: (fate: Fate) => unknown; onClose: () => void };

export function TourMenu({ tour, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const choose = (fate: Fate) => () => {
    onClose();
    onChoose(fate);
  };
  return (
    <Sheet title={tour.name} onClose={onClose}>
      <Group>
        {tour.status === "active" ? (
          <ListRow
            icon="archive-outline"
            title={t("editor.tour.archive")}
            sub={t("editor.tour.archiveText")}
            mark={null}
            onPress={choose("archived")}
          />
        ) : (
          <ListRow
            icon="arrow-undo-outline"
            title={t("editor.tour.unarchive")}
            mark={null}
            onPress={choose("active")}
          />
        )}
        {may(tour.role, "deleteTour") && (
          <ListRow
            icon="trash-outline"
            color="danger"
            title={t("editor.tour.delete")}
            mark={null}
            onPress={choose("deleted")}
          />
        )}
      </Group>
    </Sheet>
  );
}
