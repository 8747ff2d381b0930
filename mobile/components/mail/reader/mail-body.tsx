import type { MailDetails } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { Notice } from '@/components/ui/notice';
import { openLink } from '@/components/ui/open-link';
import { Text } from '@/components/ui/text';
import { countBlocksBeforeQuote } from '@/lib/mail/mail-text';

import { MailBlockView } from './mail-block';

const MAX_DISPLAYED_URL_LENGTH = 200;

export function MailBody({ body, inlineImages }: Pick<MailDetails, 'body' | 'inlineImages'>): ReactNode {
  const [isQuoteVisible, setIsQuoteVisible] = useState(false);
  // A link's text can name any address, so the real one is shown before it opens.
  const [link, setLink] = useState({ url: '', isConfirming: false });
  const blocks = isQuoteVisible ? body.blocks : body.blocks.slice(0, countBlocksBeforeQuote(body.blocks));

  return (
    <View className="gap-2">
      <View>
        {blocks.map((block, index) => (
          <MailBlockView
            key={index}
            block={block}
            inlineImages={inlineImages}
            onPressLink={(url) => setLink({ url, isConfirming: true })}
          />
        ))}
        {blocks.length === 0 && <Text color="muted">This mail has no text.</Text>}
      </View>
      {blocks.length < body.blocks.length && (
        <Button
          label="Show quoted text"
          variant="secondary"
          isCompact
          className="self-start"
          onPress={() => setIsQuoteVisible(true)}
        />
      )}
      {body.isTruncated && (
        <Notice tone="warning" message="This mail is too long to show in full. Your mail app has the rest." />
      )}
      {body.hasBlockedImages && (
        <Notice tone="neutral" icon="hide-image" message="Images from the web aren’t loaded." />
      )}
      <ConfirmationSheet
        isOpen={link.isConfirming}
        onClose={() => setLink({ ...link, isConfirming: false })}
        title="Open this link?"
        description={
          link.url.length > MAX_DISPLAYED_URL_LENGTH ? `${link.url.slice(0, MAX_DISPLAYED_URL_LENGTH)}…` : link.url
        }
        confirmLabel="Open link"
        onConfirm={() => openLink(link.url)}
      />
    </View>
  );
}
