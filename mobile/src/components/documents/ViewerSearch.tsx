import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Hits, ToViewer } from "../../../frames/viewer/messages";
import { TextField } from "../ui/Field";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Layout";

type Props = { page: number; hits: Hits | null; send: (message: ToViewer) => void; onClose: () => void };

export function ViewerSearch({ page, hits, send, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const pages = hits?.pages ?? [];
  const next = pages.find((hit) => hit > page) ?? pages[0] ?? page;
  const showNext = () => send({ type: "goTo", page: next });

  function search(text: string): void {
    setTyped(text);
    send({ type: "search", text });
  }

  function describeHits(): string {
    if (!typed.trim() || !hits) return t("documents.viewer.searchHint");
    if (pages.length > 0) return t("documents.viewer.hits", { count: pages.length });
    return t(hits.hasText ? "documents.viewer.noHits" : "documents.viewer.noText");
  }

  function close(): void {
    search("");
    onClose();
  }

  return (
    <TextField
      alone
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      label={t("documents.viewer.search")}
      hint={describeHits()}
      value={typed}
      onChangeText={search}
      style={styles.field}
      accessory={
        <Row gap={0}>
          <IconButton
            icon="arrow-down"
            label={t("documents.viewer.nextHit")}
            disabled={next === page}
            onPress={showNext}
          />
          <IconButton icon="close" label={t("documents.viewer.endSearch")} onPress={close} />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ field: { marginHorizontal: 8, marginBottom: 8 } });
