import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, column, radii, shadows, sizes, TIGHT_SCALING } from "../../theme";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

const STEPS = ["pickup", "change", "ticket"] as const;
export type Step = (typeof STEPS)[number];

type Props = {
  step: Step;
  onStep: (step: Step) => void;
  onReplay: () => void;
  onLeave: () => void;
  children: ReactNode;
};

/** The frame keeps clear of the notch and the home bar, so the screens within need not. */
const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

/** Under this height, counted at the usual size of text, the whole guide would leave no room for what it shows. */
const ROOMY_HEIGHT = 700;

/** The guide around the real screens. */
export function PracticeFrame({ step, onStep, onReplay, onLeave, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isBrief = height < ROOMY_HEIGHT * Math.max(1, fontScale);
  const index = STEPS.indexOf(step);
  const [previous, next] = [STEPS[index - 1], STEPS[index + 1]];
  const words = t(`practice.steps.${step}`, { returnObjects: true });
  const back = next
    ? previous &&
      ({ icon: "chevron-back", label: t("common.back"), onPress: () => onStep(previous) } as const)
    : ({ icon: "refresh", label: t("practice.replay"), onPress: onReplay } as const);
  return (
    <View style={[styles.frame, { paddingTop: top }]}>
      <Row role="banner" spread style={styles.bar}>
        <View style={styles.label}>
          <Tag large lines={1} tone="primary" icon="school" label={t("practice.label")} />
        </View>
        <Button
          testID="practice-skip"
          kind="link"
          size="large"
          color="body"
          label={t("practice.skip")}
          onPress={onLeave}
        />
      </Row>
      <SafeAreaInsetsContext value={NO_INSETS}>{children}</SafeAreaInsetsContext>
      <View
        role="complementary"
        style={[styles.guide, isBrief && styles.low, { paddingBottom: Math.max(bottom, 12) }]}
      >
        <ScrollView
          tabIndex={0}
          aria-live="polite"
          contentContainerStyle={[styles.content, isBrief && styles.brief]}
        >
          {!isBrief && (
            <Row gap={6}>
              {STEPS.map((name, place) => (
                <View key={name} style={[styles.stretch, place <= index && styles.reached]} />
              ))}
            </Row>
          )}
          {!(isBrief && step === "ticket") && (
            <Text font="sub" color="primary" maxFontSizeMultiplier={TIGHT_SCALING}>
              {t("practice.step", { number: index + 1, total: STEPS.length })}
            </Text>
          )}
          <Text font={isBrief ? "h4" : "h2"} heading={2}>
            {words.title}
          </Text>
          <Text font={isBrief ? "sub" : "body"}>{words.text}</Text>
        </ScrollView>
        <Row wrap style={styles.buttons}>
          {back && (isBrief ? <IconButton {...back} /> : <Button kind="outline" {...back} />)}
          <Button
            grow
            kind="primary"
            label={isBrief && next ? t("practice.next") : words.next}
            aria-label={words.next}
            onPress={next ? () => onStep(next) : onLeave}
          />
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.ground },
  bar: { ...column, paddingTop: 4, paddingLeft: sizes.margin, paddingRight: 8 },
  label: { flexShrink: 1 },
  guide: {
    ...column,
    maxHeight: "45%",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  low: { maxHeight: "32%" },
  content: { gap: 6, paddingTop: 20, paddingBottom: 4, paddingHorizontal: 20 },
  brief: { gap: 2, paddingTop: 12, paddingBottom: 0 },
  stretch: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.sky },
  reached: { backgroundColor: colors.primary },
  buttons: { paddingVertical: 8, paddingHorizontal: 20 },
});
