import type { Member } from "@lobbycall/domain/schemas/member";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/app/useFormat";
import type { Contents } from "../../hooks/documents/useUploads";
import { Note } from "../ui/Note";

type Props = { contents: Contents; travellers: Member[] };

/** Tells a planner who will not find their page in a group's file. */
export function FoundTravellers({ contents, travellers }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { pageCount, hasText, foundIds } = contents;
  if (pageCount < 2 && foundIds.length < 2) return null;
  if (!hasText) return <Note tone="unconfirmed" text={t("documents.upload.noNames")} />;

  const missing = travellers.filter(({ userId }) => !foundIds.includes(userId));
  if (missing.length === 0) return <Note tone="saved" text={t("documents.upload.allFound")} />;
  const names = missing.map(format.person).join(", ");
  return <Note tone="unconfirmed" text={t("documents.upload.notFound", { names })} />;
}
