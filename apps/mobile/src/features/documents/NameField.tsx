import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '../../ui/TextField';
import { describeNameChange, findNameProblem } from './nameMessages';

/** The input for a document's name. It shows how the name rules apply to the typed text. */
export function NameField({ value = '', error, ...props }: Partial<TextFieldProps>): ReactElement {
  return (
    <TextField
      label="Name"
      selectTextOnFocus
      autoCorrect={false}
      returnKeyType="done"
      value={value}
      error={error ?? findNameProblem(value)}
      hint={describeNameChange(value)}
      {...props}
    />
  );
}
