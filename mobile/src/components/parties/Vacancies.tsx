import { vacanciesOf } from "@lobbycall/domain/parties/takeover";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useNow } from "../../hooks/app/useNow";
import { useFormerName } from "../../hooks/crew/useFormerName";
import { useCopyToCheck } from "../../hooks/today/useCopyToCheck";
import { useFeedback } from "../../hooks/ui/useFeedback";
import { Button } from "../ui/Button";
import { Note } from "../ui/Note";

const AT_A_TIME = 3;

type Props = { tourId: string; userId: string; count: number };

function Vacancy({ tourId, userId, count }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const feedback = useFeedback();
  const name = useFormerName(tourId, userId);
  const text = name ? t("parties.vacancy.named", { name, count }) : t("parties.vacancy.nameless", { count });

  function replace() {
    // The toast of a removal makes the same offer, and would lie over the next screen.
    feedback.setState({ toast: null });
    navigation.navigate("Replace", { tourId, userId });
  }
  return (
    <Note tone="changed" icon="person-remove-outline" text={text}>
      <Button kind="outline" size="small" label={t("parties.takeover.replace.action")} onPress={replace} />
    </Note>
  );
}

/** Tells a planner of those who have left coming events behind, until someone or nobody has taken their place. */
export function Vacancies({ tourId }: { tourId: string }): ReactNode {
  const now = useNow();
  const copy = useCopyToCheck(tourId);
  const vacancies = useMemo(() => (copy ? vacanciesOf(copy, now) : []), [copy, now]);
  return vacancies
    .slice(0, AT_A_TIME)
    .map((vacancy) => <Vacancy key={vacancy.userId} tourId={tourId} {...vacancy} />);
}
