import { useState } from 'react';

import type { Settings } from '../../library/schema';
import { updateSettings } from '../../library/settings';
import { useSettings } from '../../services/libraryHooks';
import { useServices } from '../../services/services';
import { useDialogs } from '../../ui/overlays/useDialogs';

type SettingName = 'defaultPageSize' | 'jpgQuality' | 'crashReports';

/**
 * Returns a setting and the function that saves it. The new value shows while it is being saved,
 * or a native switch would jump back, and the stored value returns if saving fails.
 */
export function useSetting<Name extends SettingName>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { library } = useServices();
  const { showError } = useDialogs();
  const storedValue = useSettings()[name];
  const [pendingChange, setPendingChange] = useState<{ value: Settings[Name] } | null>(null);

  function saveValue(value: Settings[Name]): void {
    const change = { value };
    setPendingChange(change);
    updateSettings(library, { [name]: value })
      .finally(() => setPendingChange((latest) => (latest === change ? null : latest)))
      .catch(showError);
  }

  return [pendingChange ? pendingChange.value : storedValue, saveValue];
}
