import { LIMITS } from "@lobbycall/domain/limits";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/account/useMe";
import { useFormat } from "../../hooks/app/useFormat";
import { usePlan } from "../../hooks/plans/usePlan";
import { Avatar } from "../ui/Avatar";
import { Group } from "../ui/Group";
import { ListRow } from "../ui/ListRow";
import { Text } from "../ui/Text";

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useMe();
  const plan = usePlan();
  const name = useFormat().person(user);
  const usage = { used: plan.toursUsed, limit: LIMITS.freeTours };
  return (
    <Group>
      <ListRow
        leading={<Avatar name={name} size={56} />}
        title={name}
        sub={
          <Text font="sub" numberOfLines={1}>
            {user.email}
          </Text>
        }
        onPress={() => navigation.navigate("Profile")}
      />
      <ListRow
        icon="star-outline"
        title={t("settings.plan")}
        trailing={plan.name === "free" ? t("settings.freeUsage", usage) : t(`plans.names.${plan.name}`)}
        onPress={() => navigation.navigate("Paywall")}
      />
    </Group>
  );
}
