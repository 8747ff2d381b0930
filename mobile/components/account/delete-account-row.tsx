import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/row';

export function DeleteAccountRow(): ReactNode {
  return <Row icon="delete-outline" title="Delete account" onPress={() => router.push('/delete-account')} />;
}
