import type { ReactElement } from 'react';

import { BarSections } from '../../ui/BarSections';
import { Toolbar, ToolbarButton } from '../../ui/Toolbar';
import { ToolOptions } from './ToolOptions';
import { TOOLS, type ToolSettings } from './toolSettings';

interface AnnotateToolbarProps {
  settings: ToolSettings;
  onChange: (changes: Partial<ToolSettings>) => void;
}

export function AnnotateToolbar({ settings, onChange }: AnnotateToolbarProps): ReactElement {
  return (
    <BarSections>
      <ToolOptions settings={settings} onChange={onChange} />
      <Toolbar>
        {TOOLS.map(({ name, label, icon }) => (
          <ToolbarButton
            key={name}
            label={label}
            icon={icon}
            isSelected={name === settings.toolName}
            onPress={() => onChange({ toolName: name })}
          />
        ))}
      </Toolbar>
    </BarSections>
  );
}
