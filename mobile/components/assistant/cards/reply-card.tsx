import type { AnswerAddress, AssistantCard, RecordLabel } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useApiQuery } from '@/hooks/use-api';
import { joinDetails } from '@/lib/format/text';
import { getSubjectText } from '@/lib/mail/mail-text';

import { ExecuteButton } from './execute-button';

export function ReplyCard({ card, address }: { card: AssistantCard<'send_reply'>; address: AnswerAddress }): ReactNode {
  const { recipient, parentId } = card;
  const [text, setText] = useState(card.text);
  const [isEditing, setIsEditing] = useState(false);
  const isMail = recipient.type === 'mail';
  const heading = `${isMail ? 'E-mail' : 'Draft'} for ${parentId ? 'a thread in ' : ''}${recipient.name}`;

  return (
    <View className="gap-1.5 rounded-field bg-nested px-3 pb-2 pt-2.5">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="caption" weight="semibold" color="muted">
            {joinDetails(heading, 'not sent')}
          </Text>
          {isMail && <MailReplyHeader label={recipient} />}
        </View>
        {recipient.hasPartner && <Badge label="Partner" tone="warning" />}
      </View>
      <View className="border-l-2 border-border pl-2.5">
        <Text selectable>{text}</Text>
      </View>
      <View className="flex-row gap-2">
        <Button label="Edit" variant="tinted" isCompact onPress={() => setIsEditing(true)} />
        <ExecuteButton label="Send drafted reply" input={{ ...address, text }} className="flex-1" />
      </View>
      <Sheet isOpen={isEditing} onClose={() => setIsEditing(false)} title={heading}>
        <TextField label="Your reply" multiline defaultValue={text} onChangeText={setText} />
        <Button label="Done" onPress={() => setIsEditing(false)} />
      </Sheet>
    </View>
  );
}

/** A mail's Reply-To can differ from its sender, and is known only once the mail has been downloaded. */
function MailReplyHeader({ label }: { label: RecordLabel }): ReactNode {
  const { data: mail } = useApiQuery('getMailItem', { mailItemId: label.id });
  const addresses = mail?.replyRecipients.to.map((recipient) => recipient.address).join(', ');
  return (
    <Text variant="caption" color="muted">
      {mail ? `To ${addresses}\n${getSubjectText(mail)}` : label.detail}
    </Text>
  );
}
