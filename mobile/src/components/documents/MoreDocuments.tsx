import type { Filed } from "@lobbycall/domain/documents/shelf";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { DocumentRow } from "./DocumentRow";
import { Button } from "../ui/Button";
import { Group } from "../ui/Group";
import { Sheet } from "../ui/Sheet";

type Props = { title: string; all: Filed[]; shown: number };

/** "23 more", which lists all of them in a sheet. */
export function MoreDocuments({ title, all, shown }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  if (all.length <= shown) return null;
  return (
    <>
      <Button
        kind="link"
        size="small"
        label={t("documents.more", { count: all.length - shown })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={title} onClose={close}>
        <Group>
          {all.map((filed) => (
            <DocumentRow key={filed.document.id} filed={filed} onLeave={close} />
          ))}
        </Group>
      </Sheet>
    </>
  );
}
