import { zodResolver } from "@hookform/resolvers/zod";
import { extractedInput } from "@lobbycall/domain/inputs/document";
import { LIMITS } from "@lobbycall/domain/limits";
import { type Extracted, extractedFieldSchema, type TourDocument } from "@lobbycall/domain/schemas/document";
import type { FileReading } from "@lobbycall/domain/schemas/import";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useActions } from "../../hooks/app/useActions";
import { useBackend } from "../../hooks/app/useBackend";
import { useEditorForm } from "../../hooks/form/useEditorForm";
import { useToast } from "../../hooks/ui/useFeedback";
import type { StackNavigation } from "../../types/navigation";
import { FormScreen } from "../form/FormScreen";
import { FormTextField } from "../form/FormTextField";
import { Button } from "../ui/Button";
import { Group } from "../ui/Group";
import { Note } from "../ui/Note";
import { UnconfirmedTag } from "../ui/Tag";

const FIELDS = extractedFieldSchema.options;
const DATES = ["date", "checkIn", "checkOut"];
const BLANK: Extracted = Object.fromEntries(FIELDS.map((field) => [field, null]));
const resolver = zodResolver(extractedInput);

type Props = { document: TourDocument; reading: FileReading; onReadAgain: () => unknown };

export function ReadingForm({ document, reading, onReadAgain }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const toast = useToast();
  const backend = useBackend();
  const { refresh } = useActions();
  // What was kept before has been checked by a person, so a new reading only fills its gaps.
  const [found] = useState(() => {
    const kept = Object.entries(document.extracted ?? {}).filter(([, value]) => value);
    return { ...BLANK, ...reading.fields, ...Object.fromEntries(kept) };
  });
  const form = useEditorForm<Extracted, Extracted>(found, resolver);
  const [showsAll, setShowsAll] = useState(false);

  async function keep(extracted: Extracted) {
    await backend.documents.update(document.id, { extracted, readFrom: reading.sha256 }).finally(refresh);
    toast(t("imports.document.kept"));
  }

  return (
    <FormScreen
      heading={t("imports.document.title")}
      submitLabel={t("imports.document.keep")}
      form={form}
      onSubmit={keep}
    >
      {(reading.sha256 ?? document.sha256) === document.sha256 ? (
        <Note tone="primary" icon="sparkles" text={t("imports.document.check")} />
      ) : (
        <Note tone="changed" text={t("imports.document.replaced")}>
          <Button kind="outline" size="small" label={t("imports.document.again")} onPress={onReadAgain} />
        </Note>
      )}
      <Group>
        {FIELDS.filter((field) => showsAll || found[field]).map((field) => {
          const isUnsure =
            reading.unconfirmedFields.includes(field) &&
            !document.extracted?.[field] &&
            form.values[field] === found[field];
          return (
            <FormTextField
              key={field}
              form={form}
              name={field}
              max={LIMITS.address}
              label={t(`imports.fields.${field}`)}
              hint={DATES.includes(field) ? t("imports.document.dateExample") : null}
              autoCorrect={false}
              unconfirmed={isUnsure}
              accessory={isUnsure && <UnconfirmedTag />}
            />
          );
        })}
      </Group>
      {!showsAll && (
        <Button kind="link" icon="add" label={t("imports.document.more")} onPress={() => setShowsAll(true)} />
      )}
      <Button
        kind="outline"
        icon="document-text-outline"
        label={t("imports.document.view")}
        onPress={() => navigation.push("Viewer", { tourId: document.tourId, documentId: document.id })}
      />
    </FormScreen>
  );
}
