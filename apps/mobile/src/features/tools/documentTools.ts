import type { DocumentRouteName, DocumentToolId } from '../../navigation/routes';
import type { IconName } from '../../ui/Icon';

interface DocumentTool {
  label: string;
  description: string;
  chooserTitle: string;
  icon: IconName;
  routeName: DocumentRouteName;
  /** If defined, the tool applies only to documents whose `isProtected` has this value. */
  requiresProtection?: boolean;
}

/** The tools that work on one document, for the Tools tab, the Viewer and the Files menu. */
export const documentTools: Record<DocumentToolId, DocumentTool> = {
  split: {
    label: 'Split',
    description: 'Divide a PDF into several files',
    chooserTitle: 'File to split',
    icon: 'content-cut',
    routeName: 'Split',
  },
  sign: {
    label: 'Sign',
    description: 'Add a signature, date or text',
    chooserTitle: 'File to sign',
    icon: 'signature-freehand',
    routeName: 'Sign',
  },
  organizePages: {
    label: 'Pages',
    description: 'Reorder, rotate, delete or extract',
    chooserTitle: 'File to organize',
    icon: 'view-grid-outline',
    routeName: 'Pages',
  },
  exportImages: {
    label: 'PDF to images',
    description: 'Save pages as PNG or JPG',
    chooserTitle: 'File to export',
    icon: 'image-multiple-outline',
    routeName: 'ExportImages',
  },
  reduceSize: {
    label: 'Reduce size',
    description: 'Fit an email or upload limit',
    chooserTitle: 'File to reduce',
    icon: 'arrow-collapse',
    routeName: 'ReduceSize',
  },
  protect: {
    label: 'Protect',
    description: 'Lock a PDF with a password',
    chooserTitle: 'File to protect',
    icon: 'lock-outline',
    routeName: 'Protect',
    requiresProtection: false,
  },
  removePassword: {
    label: 'Remove password',
    description: 'Unlock a PDF',
    chooserTitle: 'File to unlock',
    icon: 'lock-open-variant-outline',
    routeName: 'Protect',
    requiresProtection: true,
  },
  makeSearchable: {
    label: 'Make searchable',
    description: 'Recognize the text in a scan',
    chooserTitle: 'Choose a scan',
    icon: 'text-recognition',
    routeName: 'MakeSearchable',
  },
  redact: {
    label: 'Redact',
    description: 'Black out private details',
    chooserTitle: 'File to redact',
    icon: 'eye-off-outline',
    routeName: 'Redact',
  },
};

export const DOCUMENT_TOOL_IDS = Object.keys(documentTools) as DocumentToolId[];

export function isToolApplicable(
  toolId: DocumentToolId,
  { isProtected }: { isProtected: boolean },
): boolean {
  const { requiresProtection } = documentTools[toolId];
  return requiresProtection === undefined || requiresProtection === isProtected;
}
