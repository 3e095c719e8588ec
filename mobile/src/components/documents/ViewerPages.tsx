import type { Itinerary } from "@lobbycall/domain/day/itinerary";
import type { Filed } from "@lobbycall/domain/documents/shelf";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MyPageBar } from "./MyPageBar";
import { PasswordNotice } from "./PasswordNotice";
import { ViewerControls } from "./ViewerControls";
import { ViewerNotice } from "./ViewerNotice";
import { ViewerSearch } from "./ViewerSearch";
import { ViewerStill } from "./ViewerStill";
import { ViewerWait } from "./ViewerWait";
import { HtmlFrame } from "../../device/HtmlFrame";
import { useBrightScreen } from "../../hooks/documents/useBrightScreen";
import type { Opened } from "../../hooks/documents/useDocumentContent";
import { useMyPage } from "../../hooks/documents/useMyPage";
import type { Still } from "../../hooks/documents/useStill";
import { useViewerFrame } from "../../hooks/documents/useViewerFrame";
import { Column } from "../ui/Layout";

type Props = {
  itinerary: Itinerary;
  filed: Filed;
  /** The version that `opened` and `still` are of. */
  sha256: string;
  opened: Opened | null;
  still: Still | null;
  /** The still is on the screen, or never will be. */
  onStillSettled: () => void;
};

export function ViewerPages({
  itinerary,
  filed,
  sha256,
  opened,
  onStillSettled,
  ...first
}: Props): ReactElement {
  const { t } = useTranslation();
  const { fileName } = filed.document;
  const [still, setStill] = useState(first.still);
  const [isStillShown, setStillShown] = useState(false);
  const [isSearching, setSearching] = useState(false);
  const finder = useMyPage(itinerary, filed, sha256, still?.mine ?? null);
  const { stage, position, hits, send, ...frame } = useViewerFrame(
    fileName,
    opened,
    finder,
    still?.pageCount,
  );
  useBrightScreen();

  // It stays up even if the viewer fails: at the gate, the barcode is all that counts.
  const isCovered = !!still && stage !== "drawn";
  const isSeen = stage === "drawn" || (isCovered && isStillShown);

  function settleStill(isShown: boolean): void {
    if (isShown) setStillShown(true);
    else setStill(null);
    onStillSettled();
  }

  return (
    <Column grow style={styles.coverable}>
      {isSearching && (
        <ViewerSearch page={position.page} hits={hits} send={send} onClose={() => setSearching(false)} />
      )}
      <MyPageBar finder={finder} position={position} onGoTo={(page) => send({ type: "goTo", page })} />
      <Column grow style={styles.coverable}>
        {opened && <HtmlFrame html={opened.html} title={fileName} {...frame} />}
        {isCovered && <ViewerStill name={still.name} label={fileName} onSettled={settleStill} />}
      </Column>
      <ViewerControls
        testID={`viewer-${isSeen ? "drawn" : stage}`}
        position={isSeen ? position : null}
        send={stage === "drawn" ? send : null}
        onSearch={filed.document.mimeType === "application/pdf" ? () => setSearching(true) : null}
      />
      {stage === "drawing" && !isCovered && <ViewerWait />}
      {stage === "damaged" && !isCovered && (
        <ViewerNotice
          picture="alert-circle"
          title={t("documents.viewer.failed")}
          text={t("documents.viewer.damaged")}
        />
      )}
      {(stage === "locked" || stage === "wrongPassword") && (
        <PasswordNotice
          wasWrong={stage === "wrongPassword"}
          onSubmit={(password) => send({ type: "password", password })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ coverable: { position: "relative" } });
