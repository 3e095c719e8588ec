import type { EventFormValues } from "@lobbycall/domain/editor/formValues";
import type { EventFields } from "@lobbycall/domain/inputs/event";
import type { Flag } from "@lobbycall/domain/schemas/event";
import type { ReactElement } from "react";

import { FlagBox } from "./FlagBox";
import type { EventFormState } from "../../hooks/eventEditor/useEventForm";
import { FormTextField, type FormTextFieldProps } from "../form/FormTextField";

type Props = FormTextFieldProps<EventFormValues, EventFields> & { form: EventFormState; name: Flag };

/** An optional text of an event, with its Unconfirmed box. */
export function EventTextField(props: Props): ReactElement {
  const { form, name, label } = props;
  return (
    <FormTextField
      unconfirmed={form.isFlagged(name)}
      accessory={<FlagBox form={form} flag={name} field={label} />}
      onChangeText={(text) => form.change({ [name]: text || null })}
      {...props}
    />
  );
}
