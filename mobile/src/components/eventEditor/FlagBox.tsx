import { automaticFlags } from "@lobbycall/domain/editor/eventForm";
import type { Flag } from "@lobbycall/domain/schemas/event";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { EventFormState } from "../../hooks/eventEditor/useEventForm";
import { useToast } from "../../hooks/ui/useFeedback";
import { sizes } from "../../theme";
import { Icon } from "../ui/Icon";
import { memoPressable } from "../ui/memoPressable";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

type Props = {
  form: EventFormState;
  flag: Flag;
  /** The name of the field that it doubts. */
  field: string;
  /** Away from its field, the box shows that name. */
  named?: boolean;
};

export function FlagBox({ form, flag, field, named }: Props): ReactElement {
  const { t } = useTranslation();
  const say = useToast();
  const toggle = () =>
    automaticFlags(form.values).includes(flag)
      ? say(t("editor.flag.needsValue"), { failed: true })
      : form.toggleFlag(flag);
  return <Box field={field} named={named} checked={form.isFlagged(flag)} onPress={toggle} />;
}

type BoxProps = Pick<Props, "field" | "named"> & { checked: boolean; onPress: () => void };

const Box = memoPressable(function Box({ field, named, checked, onPress }: BoxProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={t("editor.flag.label", { field })}
      onPress={onPress}
      style={[styles.box, named && styles.named]}
    >
      <Text
        font={named ? "sub" : "caption"}
        color={checked ? "unconfirmed" : "muted"}
        maxFontSizeMultiplier={1.4}
      >
        {named ? field : t("common.unconfirmed")}
      </Text>
      <Icon
        name={checked ? "checkbox" : "square-outline"}
        size={22}
        color={checked ? "unconfirmed" : "muted"}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: 5,
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    paddingRight: 4,
  },
  named: { flexDirection: "row-reverse", paddingRight: 12 },
});
