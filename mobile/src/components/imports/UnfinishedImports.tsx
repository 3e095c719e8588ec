import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppStore } from "../../hooks/app/useAppStore";
import { useBackend } from "../../hooks/app/useBackend";
import { useFormat } from "../../hooks/app/useFormat";
import { useNow } from "../../hooks/app/useNow";
import { Disc } from "../ui/Disc";
import { Group } from "../ui/Group";
import { ListRow } from "../ui/ListRow";
import { SectionTitle } from "../ui/SectionTitle";

const LOOKS = {
  analyzing: { icon: "hourglass", tone: "neutral" },
  review: { icon: "sparkles", tone: "primary" },
  failed: { icon: "alert-circle", tone: "danger" },
} as const;

type Props = { onOpen: (jobId: string) => void };

export function UnfinishedImports({ onOpen }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const backend = useBackend();
  const { reviews } = useAppStore();
  const { data: jobs } = useQuery({
    queryKey: ["imports"],
    async queryFn() {
      const open = await backend.imports.listOpen();
      // An import may have expired, or been finished on another device.
      await reviews.remove((key) => key.startsWith("import/") && !open.some(({ id }) => key.endsWith(id)));
      return open;
    },
    gcTime: 0,
  });
  if (!jobs?.length) return null;

  return (
    <>
      <SectionTitle title={t("imports.choose.unfinished")} />
      <Group>
        {jobs.map(({ id, status, fileName, createdAt }) => {
          const state = status === "review" || status === "failed" ? status : "analyzing";
          return (
            <ListRow
              key={id}
              leading={<Disc tile {...LOOKS[state]} />}
              title={fileName}
              sub={`${t(`imports.choose.states.${state}`)} · ${format.moment(createdAt, now)}`}
              onPress={() => onOpen(id)}
            />
          );
        })}
      </Group>
    </>
  );
}
