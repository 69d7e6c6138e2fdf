import { formatList } from '../../ui/format';
import { useDialogs } from '../../ui/overlays/useDialogs';

/** Returns a function that resolves true if the files may be uploaded. Opening one is no consent. */
export function useConfirmUpload(): (files: readonly { name: string }[]) => Promise<boolean> {
  const { confirmAction } = useDialogs();
  return (files) => {
    const names = formatList(files.map(({ name }) => `“${name}”`));
    return confirmAction({
      title: 'Convert to PDF?',
      message: `${names} will be sent to the Paperdesk server, and deleted there as soon as the conversion ends.`,
      confirmLabel: 'Convert',
    });
  };
}
