import type { QualityPreset } from '@paperdesk/contracts';

export const PRESET_OPTIONS: { value: QualityPreset; label: string; description: string }[] = [
  { value: 'high', label: 'High quality', description: 'Sharp enough to print' },
  { value: 'medium', label: 'Balanced', description: 'Good for email and most websites' },
  { value: 'low', label: 'Small file', description: 'Readable on a screen' },
];
