import { openExternalLink } from '../../services/device/externalLinks';
import { useOpenCompose } from '../compose/useOpenCompose';

/** Returns a function that opens a link of a message in `accountId`. A mailto: link opens Compose. */
export function useOpenLink(accountId: string): (url: string) => void {
  const openCompose = useOpenCompose();
  return (url) => {
    if (/^mailto:/i.test(url)) openCompose({ mailto: url, accountId });
    else openExternalLink(url);
  };
}
