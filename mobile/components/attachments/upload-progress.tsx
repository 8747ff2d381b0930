import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { formatTransferProgress } from '@/lib/attachments/file-details';

interface UploadProgressProps {
  progress: number;
  sizeBytes: number;
  onCancel?: () => void;
}

export function UploadProgress({ progress, sizeBytes, onCancel }: UploadProgressProps): ReactNode {
  return (
    <View className="min-h-11 min-w-44 flex-row items-center">
      <View className="flex-1 gap-1">
        <Text variant="caption" color="muted">
          {formatTransferProgress(progress, sizeBytes)}
        </Text>
        <ProgressBar label="Uploading" progress={progress} />
      </View>
      {onCancel && (
        <View className="-mr-2.5">
          <IconButton icon="close" label="Cancel upload" color="muted" onPress={onCancel} />
        </View>
      )}
    </View>
  );
}
