import { type Attachment, UNREADABLE_FILE_MESSAGES } from '@paraph/api-schema';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { ScreenFooter } from '@/components/ui/screen';
import { Skeleton, SkeletonParagraph } from '@/components/ui/skeleton';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { SCREEN_MARGIN } from '@/constants/theme';
import { useApiQuery } from '@/hooks/use-api';
import { useOpenInOtherApp } from '@/hooks/use-file-loader';
import { splitTextLines } from '@/lib/attachments/file-details';

import { getFileIcon } from './file-icons';

const SKELETON_PARAGRAPH_COUNT = 5;

/** Shows the text that the server extracted. The file itself is downloaded only for "Open in…". */
export function OfficeViewer({ attachment }: { attachment: Attachment }): ReactNode {
  const textQuery = useApiQuery('getOfficeText', { attachmentId: attachment.id });
  const openInOtherApp = useOpenInOtherApp();
  return (
    <>
      <View className="flex-1 bg-card">
        <QueryView query={textQuery} skeleton={<TextSkeleton />}>
          {(officeText) =>
            officeText.status === 'extracted' ? (
              <TextLines lines={splitTextLines(officeText.text, attachment)} isTruncated={officeText.isTruncated} />
            ) : (
              <StateMessage
                {...getFileIcon(attachment)}
                title="No preview"
                description={UNREADABLE_FILE_MESSAGES[officeText.cause]}
              />
            )
          }
        </QueryView>
      </View>
      <ScreenFooter>
        <Button label="Open in…" icon="open-in-new" onPress={() => openInOtherApp(attachment)} />
      </ScreenFooter>
    </>
  );
}

function TextLines({ lines, isTruncated }: { lines: string[]; isTruncated: boolean }): ReactNode {
  return (
    <FlashList
      data={lines}
      renderItem={({ item: line }) => (line ? <Text selectable>{line}</Text> : <View className="h-3" />)}
      ListHeaderComponent={
        <View className="pb-4">
          <Notice message="Text only. Open the file in another app for its layout and pictures." />
        </View>
      }
      ListFooterComponent={
        isTruncated ? (
          <View className="pt-4">
            <Notice tone="warning" message="The preview ends here. Open the file in another app to read the rest." />
          </View>
        ) : null
      }
      contentContainerStyle={{ padding: SCREEN_MARGIN }}
    />
  );
}

function TextSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-6 p-4">
      {Array.from({ length: SKELETON_PARAGRAPH_COUNT }, (_value, index) => (
        <SkeletonParagraph key={index} />
      ))}
    </Skeleton>
  );
}
