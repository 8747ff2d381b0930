import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

export function SignOnEntry(): ReactNode {
  return (
    <>
      <View className="flex-row items-center gap-3 py-1">
        <View className="h-px flex-1 bg-border" />
        <Text variant="caption" color="muted">
          or
        </Text>
        <View className="h-px flex-1 bg-border" />
      </View>
      <Button
        label="Use company sign-on"
        icon="domain"
        variant="secondary"
        onPress={() => router.push('/sign-in/company')}
      />
    </>
  );
}
