import type { Attachment, MailBlock, MailDetails, MailTextBlock } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AttachmentLink } from '@/components/attachments/attachment-link';
import { AttachmentRow } from '@/components/attachments/attachment-row';
import { AttachmentThumbnail } from '@/components/attachments/attachment-thumbnail';
import { Separator } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';

import { MailTable } from './mail-table';
import { type LinkHandlerProps, SpanText } from './span-text';

/** Deeper quotes and lists would leave no room for their text. */
const MAX_INDENT_DEPTH = 3;
const LIST_INDENT = 24;

interface MailBlockProps extends LinkHandlerProps, Pick<MailDetails, 'inlineImages'> {
  block: MailBlock;
}

/** The spacing is padding, so that the bars of consecutive quoted blocks join. */
export function MailBlockView(props: MailBlockProps): ReactNode {
  const { block } = props;
  const isListItem = 'listDepth' in block && block.listDepth > 0;
  return (
    <View className="flex-row">
      {Array.from({ length: Math.min(block.quoteDepth, MAX_INDENT_DEPTH) }, (_value, index) => (
        <View key={index} className="mr-2.5 w-0.5 bg-border" />
      ))}
      <View className={isListItem ? 'flex-1 py-0.5' : 'flex-1 py-1.5'}>
        <BlockContent {...props} />
      </View>
    </View>
  );
}

function BlockContent({ block, inlineImages, onPressLink }: MailBlockProps): ReactNode {
  switch (block.type) {
    case 'divider':
      return <Separator inset={0} />;
    case 'table':
      return <MailTable rows={block.rows} onPressLink={onPressLink} />;
    case 'image': {
      const image = inlineImages.find(({ contentId }) => contentId === block.contentId);
      return image && <InlineImage attachment={image.attachment} />;
    }
    default:
      return <TextBlock block={block} onPressLink={onPressLink} />;
  }
}

function TextBlock({ block, onPressLink }: LinkHandlerProps & { block: MailTextBlock }): ReactNode {
  const isHeading = block.type === 'heading';
  const color = block.quoteDepth > 0 ? 'muted' : 'foreground';
  const indent = Math.min(block.listDepth, MAX_INDENT_DEPTH) * LIST_INDENT;
  return (
    <View className="flex-row">
      {indent > 0 && (
        <Text color={color} className="pr-2 text-right" style={{ minWidth: indent }}>
          {block.listMarker}
        </Text>
      )}
      <SpanText
        spans={block.spans}
        role={isHeading ? 'heading' : undefined}
        variant={isHeading ? 'heading' : 'body'}
        color={color}
        className="min-w-0 flex-1"
        onPressLink={onPressLink}
      />
    </View>
  );
}

function InlineImage({ attachment }: { attachment: Attachment }): ReactNode {
  const { width, height } = attachment;
  if (!width || !height) return <AttachmentRow attachment={attachment} />;
  return (
    <AttachmentLink attachment={attachment} className="min-h-11 justify-center">
      <View style={{ maxWidth: width }}>
        <View className="w-full" style={{ aspectRatio: width / height }}>
          <AttachmentThumbnail attachment={attachment} className="flex-1 rounded-badge" />
        </View>
      </View>
    </AttachmentLink>
  );
}
