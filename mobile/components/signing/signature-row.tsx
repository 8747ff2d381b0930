import { getCountryName, type Signature } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { useApiMutation } from '@/hooks/use-api';
import { useCurrentMember } from '@/hooks/use-workspace';
import { joinDetails } from '@/lib/format/text';
import { getSignatureStatus } from '@/lib/signing/signature-status';
import { showToast } from '@/stores/toast-store';

import { SignatureDetails } from './signature-details';

export function SignatureRow({ signature, canManage }: { signature: Signature; canManage: boolean }): ReactNode {
  const { id, documentId, signerName, signerEmail, versionNumber, deliveryError, declineComment, message } = signature;
  const resendSignatureRequest = useApiMutation('resendSignatureRequest');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const viewerId = useCurrentMember().id;
  const { badge, description } = getSignatureStatus(signature, viewerId);
  const isActive = signature.status === 'requested' && signature.activatedAt !== null;
  const canResend = canManage && isActive;

  async function resendRequest(): Promise<void> {
    await resendSignatureRequest({ documentId, signatureId: id });
    showToast(`Sending again to ${signerEmail}`);
    setIsSheetOpen(false);
  }

  function renderNotice(): ReactNode {
    if (declineComment) return <Notice tone="neutral" icon="format-quote" message={declineComment} />;
    if (canResend && deliveryError) {
      return <Notice tone="danger" message={deliveryError} action={{ label: 'Resend', onPress: resendRequest }} />;
    }
    const isOwnTurn = isActive && signature.signerMemberId === viewerId;
    return isOwnTurn && message ? <Notice tone="neutral" icon="format-quote" message={message} /> : null;
  }

  const notice = renderNotice();
  return (
    <>
      <Row
        leading={<Avatar name={signerName} />}
        title={signerName}
        subtitle={`${joinDetails(`Version ${versionNumber}`, getCountryName(signature.signerCountry))}\n${description}`}
        subtitleLineCount={0}
        trailing={<Badge {...badge} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {notice && <View className="px-4 pb-3">{notice}</View>}
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={signerName} description={description}>
        <SignatureDetails signature={signature} onResend={canResend ? resendRequest : undefined} />
      </Sheet>
    </>
  );
}
