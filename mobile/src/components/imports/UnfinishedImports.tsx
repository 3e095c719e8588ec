import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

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
  const { data: jobs } = useQuery({
    queryKey: ["imports"],
    queryFn: () => backend.imports.listOpen(),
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
