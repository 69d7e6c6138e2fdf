import type { ReactElement } from 'react';

import { ListRow } from './ListRow';

const ICONS = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
} as const;

interface OptionRowProps {
  label: string;
  description?: string;
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress: () => void;
}

/** A check box or radio button with its label. */
export function OptionRow({ role, isChecked, ...props }: OptionRowProps): ReactElement {
  const icon = ICONS[role][isChecked ? 'on' : 'off'];
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      icon={icon}
      iconColor={isChecked ? 'accent' : 'outline'}
      {...props}
    />
  );
}
