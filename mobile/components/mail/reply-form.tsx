import { endpoints, type MailDetails } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { FormScreen } from '@/components/ui/form-screen';
import { navigateBack } from '@/components/ui/headers';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { FormTextField } from '@/components/ui/text-field';
import { useApiMutation } from '@/hooks/use-api';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { formatAddresses, formatNames, getSubjectText } from '@/lib/mail/mail-text';
import { showToast } from '@/stores/toast-store';

const TEXT_FIELD_STYLE = { minHeight: 180 };

export function ReplyForm({ mail }: { mail: MailDetails }): ReactNode {
  const { to, cc } = mail.replyRecipients;
  const sendMailReply = useApiMutation('sendMailReply');
  const form = useValidatedForm({
    schema: endpoints.sendMailReply.input,
    defaultValues: { mailItemId: mail.id, idempotencyKey: useIdempotencyKey(), text: '', isReplyAll: false },
    async onSubmit(values) {
      await sendMailReply(values);
      showToast('Reply sent');
      navigateBack();
    },
  });
  const { field: replyAllField } = useController({ control: form.control, name: 'isReplyAll' });

  return (
    <FormScreen title="Reply" subtitle={getSubjectText(mail)} form={form} submitLabel="Send reply">
      <RowGroup>
        <Row title="To" subtitle={formatAddresses(to)} />
        {cc.length > 0 && (
          <SwitchRow
            title="Reply to all"
            subtitle={formatNames(cc)}
            isOn={Boolean(replyAllField.value)}
            onChange={(isOn) => void replyAllField.onChange(isOn)}
          />
        )}
      </RowGroup>
      <FormTextField
        control={form.control}
        name="text"
        label="Your reply"
        hint="Your reply is sent with the original mail quoted below it."
        multiline
        autoFocus
        style={TEXT_FIELD_STYLE}
      />
    </FormScreen>
  );
}
