import type { ReactElement } from 'react';
import { DateTimeInput } from '../common/dateTimeInput/DateTimeInput';
import type { DateTimeInputProps } from '../common/dateTimeInput/types';
import { FormRow } from '../common/FormRow';

export function DateTimeField({
  errorMessage,
  ...inputProps
}: DateTimeInputProps & { errorMessage?: string }): ReactElement {
  return (
    <FormRow label={inputProps.label} errorMessage={errorMessage}>
      <DateTimeInput {...inputProps} />
    </FormRow>
  );
}
