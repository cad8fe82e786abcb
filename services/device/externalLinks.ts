import { Linking } from 'react-native';
import { i18n } from '../../locales';
import { isExternalUrl } from '../../utils/links';
import { showToast } from '../../utils/toast';

/** Opens a link from a message outside the app. Other schemes, such as the app's own, are ignored. */
export function openExternalLink(url: string): void {
  if (!isExternalUrl(url)) return;
  Linking.openURL(url).catch(() => showToast({ tone: 'error', title: i18n.t('mail:linkFailed') }));
}
