import type { LinkTarget } from '@paperdesk/contracts';

import { useServices } from '../../services/services';
import { useDialogs } from '../../ui/overlays/useDialogs';
import type { PageViewController } from '../viewer/usePageView';
import { parseExternalLink, type ExternalLink } from './externalLinks';

const LINK_VERBS: Record<ExternalLink['kind'], string> = {
  website: 'Open',
  email: 'Email',
  phone: 'Call',
};

/** Returns a function that scrolls to a page, or opens an address after a confirmation. */
export function useFollowLink(
  controller: PageViewController,
): (target: LinkTarget) => Promise<void> {
  const { platform } = useServices();
  const { confirmAction, showMessage } = useDialogs();

  return async (target) => {
    if (target.type === 'page') return controller.scrollToPage(target.pageIndex, target.offsetY);

    const link = parseExternalLink(target.uri);
    if (link === null) {
      return showMessage({
        title: "This link can't be opened",
        message: 'For your safety, Paperdesk opens only web, email and phone links.',
      });
    }
    const verb = LINK_VERBS[link.kind];
    const title = `${`${verb} ${link.recipient}`.trim()}?`;
    if (!(await confirmAction({ title, message: link.url, confirmLabel: verb }))) return;
    if ((await platform.openUrl(link.url)) === 'unsupported') {
      await showMessage({ title: 'No app on this device opens this link', message: link.url });
    }
  };
}
