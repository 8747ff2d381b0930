import { setStringAsync } from 'expo-clipboard';

import { showToast } from '@/stores/toast-store';

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  showToast('Copied');
}
