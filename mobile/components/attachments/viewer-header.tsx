import type { Attachment } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BackButton } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/icon-button';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useShareAttachment } from '@/hooks/use-file-loader';
import { formatFileDetails } from '@/lib/attachments/file-details';

export function ViewerHeader({ attachment }: { attachment: Attachment | undefined }): ReactNode {
  const shareAttachment = useShareAttachment();
  return (
    <View className="min-h-14 flex-row items-center gap-1 border-b border-control pr-3">
      <BackButton hasLabel={false} />
      {attachment && (
        <>
          <View className="flex-1">
            <Text
              role="heading"
              variant="label"
              numberOfLines={1}
              ellipsizeMode="middle"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {attachment.fileName}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {formatFileDetails(attachment)}
            </Text>
          </View>
          <IconButton icon="ios-share" label="Share" onPress={() => shareAttachment(attachment)} />
        </>
      )}
    </View>
  );
}
