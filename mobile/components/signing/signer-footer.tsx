import { Fragment, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConnectionHint } from '@/components/ui/notice';
import { ScreenFooter } from '@/components/ui/screen';
import { useOwnSignatureRequest } from '@/hooks/use-own-signature-request';
import { useIsOnline } from '@/stores/connection-store';

import { DeclineSheet } from './decline-sheet';
import { SignSheet } from './sign-sheet';

/** Sign and Decline for the version that the screen shows. */
export function SignerFooter({ documentId, versionNumber }: { documentId: string; versionNumber: number }): ReactNode {
  const signature = useOwnSignatureRequest(documentId, versionNumber);
  const isDisabled = !useIsOnline() || !signature;
  const [openSheet, setOpenSheet] = useState<'sign' | 'decline'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <ScreenFooter>
        <View className="flex-row gap-2">
          <Button
            label="Decline"
            variant="secondary"
            isDisabled={isDisabled}
            onPress={() => setOpenSheet('decline')}
            className="flex-1"
          />
          <Button
            label="Sign"
            icon="draw"
            isDisabled={isDisabled}
            onPress={() => setOpenSheet('sign')}
            className="flex-1"
          />
        </View>
        <ConnectionHint />
      </ScreenFooter>
      {signature && (
        <Fragment key={signature.id}>
          <SignSheet signature={signature} isOpen={openSheet === 'sign'} onClose={closeSheet} />
          <DeclineSheet signatureId={signature.id} isOpen={openSheet === 'decline'} onClose={closeSheet} />
        </Fragment>
      )}
    </>
  );
}
