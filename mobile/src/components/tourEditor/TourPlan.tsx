import { may, mayNow } from "@lobbycall/domain/access/permissions";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { TourFieldsGroup } from "./TourFieldsGroup";
import { TourMenu, useTourFate } from "./TourMenu";
import { useActions } from "../../hooks/app/useActions";
import { useToday } from "../../hooks/today/useToday";
import { useTourDetails } from "../../hooks/tourEditor/useTourDetails";
import type { StackNavigation } from "../../types/navigation";
import { type Guard, LeaveGuard } from "../form/LeaveGuard";
import { type Editing, PlanList } from "../plan/PlanList";
import { SheetButtons } from "../sheets/SheetButtons";
import { SyncBanner } from "../sync/SyncBanner";
import { Button } from "../ui/Button";
import { NavHeader } from "../ui/Header";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Layout";
import { Note } from "../ui/Note";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";

type Props = Editing & { copy: TourCopy };

export const TourPlan = memo(function TourPlan({ copy, ...editing }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const actions = useActions();
  const { tour } = copy;
  const today = useToday(tour.id);
  const { form, save } = useTourDetails(tour);
  const guard = useRef<Guard>(null);
  const fate = useTourFate(tour, () => guard.current?.release());
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isEditable = mayNow(tour, "editTour");

  function openDays() {
    actions.chooseTour(tour.id);
    const isUnderWay = (tour.startDate ?? today) <= today && today <= (tour.endDate ?? today);
    navigation.popTo("Tabs", {
      screen: "Today",
      params: { date: isUnderWay ? undefined : (tour.startDate ?? undefined) },
    });
  }

  const header = (
    <>
      <NavHeader title={t(isEditable ? "editor.tour.edit" : "editor.tour.view")}>
        {mayNow(tour, "plan") && copy.events.length > 0 && !form.isDirty && (
          <IconButton
            icon="checkbox-outline"
            label={t("selection.title")}
            onPress={() => navigation.navigate("Selection", { tourId: tour.id })}
          />
        )}
        {may(tour.role, "editTour") && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t("editor.tour.more")}
            onPress={() => setIsMenuOpen(true)}
          />
        )}
        {isEditable && form.isDirty && (
          <Button kind="link" size="large" label={t("common.save")} onPress={save.run} />
        )}
      </NavHeader>
      <SyncBanner tourId={tour.id} />
    </>
  );
  return (
    <Screen fixed header={header}>
      <LeaveGuard ref={guard} form={form} />
      <PlanList {...editing} copy={copy} today={today}>
        {isEditable ? (
          <TourFieldsGroup form={form} date={tour.startDate ?? today} />
        ) : (
          <Text font="h2" heading={2}>
            {tour.name}
          </Text>
        )}
        {tour.status === "archived" && (
          <Note icon="archive-outline" text={t("editor.tour.archived")}>
            {may(tour.role, "editTour") && (
              <Button
                kind="outline"
                size="small"
                label={t("editor.tour.unarchive")}
                busy={fate.busy}
                onPress={() => fate.run("active")}
              />
            )}
          </Note>
        )}
        <Note tone="danger" text={save.error ?? fate.error} />
        {copy.legs.length > 0 && (
          <Row wrap>
            <Button
              grow
              kind="outline"
              size="small"
              icon="today-outline"
              label={t("editor.tour.openDays")}
              onPress={openDays}
            />
            {mayNow(tour, "invite") && (
              <Button
                grow
                kind="outline"
                size="small"
                icon="person-add-outline"
                label={t("editor.tour.invite")}
                onPress={() => navigation.navigate("Invite", { tourId: tour.id })}
              />
            )}
          </Row>
        )}
        <SheetButtons copy={copy} />
      </PlanList>
      {isMenuOpen && <TourMenu tour={tour} onChoose={fate.run} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
});
