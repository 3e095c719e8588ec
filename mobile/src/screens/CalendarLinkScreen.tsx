import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CalendarLinkCard } from "../components/settings/CalendarLinkCard";
import { Button } from "../components/ui/Button";
import { Disc } from "../components/ui/Disc";
import { Loading } from "../components/ui/EmptyState";
import { Group } from "../components/ui/Group";
import { NavHeader } from "../components/ui/Header";
import { ListRow } from "../components/ui/ListRow";
import { Note } from "../components/ui/Note";
import { Screen } from "../components/ui/Screen";
import { useFormat } from "../hooks/app/useFormat";
import { useNow } from "../hooks/app/useNow";
import { useCalendarLink } from "../hooks/settings/useCalendarLink";

const FACTS = [
  ["holds", "calendar"],
  ["secret", "key"],
  ["late", "time"],
] as const;

export function CalendarLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { isKnown, loadError, retry, url, madeEarlierAt, isOn, change } = useCalendarLink();

  const footer = isKnown && (
    <>
      <Note tone="danger" text={change.error} />
      {!url && (
        <Button
          kind="primary"
          size="large"
          label={t(isOn ? "settings.calendarLink.make.again" : "settings.calendarLink.make.first")}
          busy={change.busy}
          onPress={() => change.run("make")}
        />
      )}
      {isOn && (
        <Button
          kind="link"
          color="danger"
          label={t("settings.calendarLink.end.action")}
          disabled={change.busy}
          onPress={() => change.run("end")}
        />
      )}
    </>
  );
  return (
    <Screen header={<NavHeader title={t("settings.calendarLink.title")} />} footer={footer}>
      {!!url && <CalendarLinkCard url={url} />}
      <Note
        tone="saved"
        text={
          madeEarlierAt && t("settings.calendarLink.madeEarlier", { when: format.moment(madeEarlierAt, now) })
        }
      />
      {!isKnown && (
        <Note tone="danger" text={loadError}>
          <Button kind="outline" size="small" label={t("common.retry")} onPress={retry} />
        </Note>
      )}
      <Group>
        {FACTS.map(([fact, icon]) => (
          <ListRow
            key={fact}
            leading={<Disc icon={icon} />}
            title={t(`settings.calendarLink.${fact}.title`)}
            sub={t(`settings.calendarLink.${fact}.text`)}
          />
        ))}
      </Group>
      {!isKnown && !loadError && <Loading />}
    </Screen>
  );
}
