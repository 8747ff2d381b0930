import { formatFingerprint, getCountryName, type Signature, SIGNING_LINK_LIFETIME_DAYS } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ConnectionHint } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { allowAddressBreaks } from '@/lib/format/text';
import { useIsOnline } from '@/stores/connection-store';

const RESEND_FOOTNOTE = `Resending replaces the earlier link, and gives another ${SIGNING_LINK_LIFETIME_DAYS} days to sign.`;

interface SignatureDetailsProps {
  signature: Signature;
  /** Undefined when the viewer cannot resend the request. */
  onResend: (() => Promise<void>) | undefined;
}

export function SignatureDetails({ signature, onResend }: SignatureDetailsProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <>
      <RowGroup footnote={onResend && RESEND_FOOTNOTE}>
        <Row title="E-mail" value={allowAddressBreaks(signature.signerEmail)} />
        <Row title="Country" value={getCountryName(signature.signerCountry)} />
        <Row title="Version" value={String(signature.versionNumber)} />
        <Row title="File fingerprint" value={formatFingerprint(signature.fileSha256)} />
        {signature.certificateRef ? <Row title="Certificate" subtitle={signature.certificateRef} /> : null}
      </RowGroup>
      {onResend && (
        <>
          <Button label="Resend" icon="forward-to-inbox" variant="tinted" isDisabled={!isOnline} onPress={onResend} />
          <ConnectionHint />
        </>
      )}
    </>
  );
}
