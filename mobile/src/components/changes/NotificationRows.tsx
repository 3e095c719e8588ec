import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/account/useMe";
import { useActions } from "../../hooks/app/useActions";
import { usePreference } from "../../hooks/app/usePreference";
import { useTask } from "../../hooks/ui/useTask";
import { notifier } from "../../services/notifier";
import { FieldError } from "../ui/Field";
import { Hairline } from "../ui/Group";
import { SwitchRow } from "../ui/SwitchRow";

function DeviceRow(): ReactElement {
  const { t } = useTranslation();
  const [isOn, setOn] = usePreference("notifyOnDevice");
  const [wasDenied, setDenied] = useState(false);
  const { run, error } = useTask(async (isWanted: boolean) => {
    const isAllowed = isWanted && (await notifier?.requestPermission()) === true;
    setDenied(isWanted && !isAllowed);
    setOn(isAllowed);
  });
  const problem = wasDenied ? t("changes.notify.denied") : error;
  return (
    <SwitchRow
      icon="notifications-outline"
      title={t("changes.notify.device")}
      sub={problem ? <FieldError message={problem} /> : t("changes.notify.deviceHint")}
      value={isOn}
      onChange={run}
    />
  );
}

/** The two notification switches, as rows for a `Group`. */
export function NotificationRows(): ReactElement {
  const { t } = useTranslation();
  const { user } = useMe();
  const { updateProfile } = useActions();
  const { run, error } = useTask((urgentMailOn: boolean) => updateProfile({ urgentMailOn }));
  return (
    <>
      {notifier && <DeviceRow />}
      <Hairline />
      <SwitchRow
        icon="mail-outline"
        title={t("changes.notify.mail")}
        sub={error ? <FieldError message={error} /> : t("changes.notify.mailHint")}
        value={user.urgentMailOn}
        onChange={run}
      />
    </>
  );
}
