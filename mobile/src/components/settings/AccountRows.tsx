import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isWebPage } from "../../device/build";
import { useConfirmSignOut } from "../../hooks/account/useConfirmSignOut";
import { useServerUrl } from "../../hooks/account/useServerUrl";
import { useSignOutOthers } from "../../hooks/account/useSignOutOthers";
import { useActions } from "../../hooks/app/useActions";
import { useTask } from "../../hooks/ui/useTask";
import { serverName } from "../../utils/serverAddress";
import { Group } from "../ui/Group";
import { ListRow } from "../ui/ListRow";
import { Note } from "../ui/Note";

export function AccountRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useActions();
  const serverUrl = useServerUrl();
  const confirmSignOut = useConfirmSignOut();
  const signOut = useTask(async () => (await confirmSignOut()) && actions.signOut());
  const signOutOthers = useSignOutOthers();
  return (
    <>
      <Group>
        {!isWebPage && (
          <ListRow icon="server-outline" title={t("settings.server")} trailing={serverName(serverUrl)} />
        )}
        <ListRow
          icon="phone-portrait-outline"
          title={t("settings.otherDevices.action")}
          mark={null}
          onPress={signOutOthers.run}
        />
        <ListRow icon="log-out-outline" title={t("settings.signOut")} mark={null} onPress={signOut.run} />
      </Group>
      <Note tone="danger" text={signOutOthers.error} />
      <Group>
        <ListRow
          icon="trash-outline"
          color="danger"
          title={t("settings.deletion.action")}
          mark={null}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </Group>
    </>
  );
}
