import { openURL } from 'expo-linking';

import { showErrorToast } from '@/stores/toast-store';

export function openLink(url: string): void {
  openURL(url).catch(() => showErrorToast('No app on this phone can open this link.'));
}
