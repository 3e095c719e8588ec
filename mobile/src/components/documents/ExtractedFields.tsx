import {
  type Extracted,
  type ExtractedField,
  extractedFieldSchema,
} from "@lobbycall/domain/schemas/document";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PickerField } from "../ui/Field";
import { Group } from "../ui/Group";
import { SectionTitle } from "../ui/SectionTitle";
import { UnconfirmedTag } from "../ui/Tag";

type Props = { extracted: Extracted | null; unconfirmed?: ExtractedField[] };

export function ExtractedFields({ extracted, unconfirmed = [] }: Props): ReactElement | null {
  const { t } = useTranslation();
  const fields = extractedFieldSchema.options.filter((field) => extracted?.[field]);
  if (fields.length === 0) return null;
  return (
    <>
      <SectionTitle title={t("documents.details.extracted")} />
      <Group>
        {fields.map((field) => (
          <PickerField
            key={field}
            label={t(`imports.fields.${field}`)}
            value={extracted?.[field] ?? null}
            unconfirmed={unconfirmed.includes(field)}
            trailing={unconfirmed.includes(field) && <UnconfirmedTag />}
          />
        ))}
      </Group>
    </>
  );
}
