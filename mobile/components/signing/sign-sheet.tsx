import {
  endpoints,
  formatFingerprint,
  getCountryName,
  type Input,
  type RequestInput,
  type Signature,
  signatureMarkSchema,
} from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { SubmitButton } from '@/components/ui/form-screen';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import type { SheetStateProps } from '@/components/ui/sheet-modal';
import { useApiMutation } from '@/hooks/use-api';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { joinDetails } from '@/lib/format/text';
import { showToast } from '@/stores/toast-store';

import { ConsentField } from './consent-field';
import { SignatureMarkField } from './signature-mark-field';

/** The form outlives the sheet, so the drawing is still there when the sheet is opened again. */
export function SignSheet({ signature, isOpen, onClose }: SheetStateProps & { signature: Signature }): ReactNode {
  const signDocument = useApiMutation('signDocument');
  const form = useValidatedForm({
    schema: endpoints.signDocument.input,
    defaultValues: { signatureId: signature.id, mark: { type: 'drawn', strokes: [] } },
    async onSubmit(values) {
      await signDocument(values);
      playSuccessHaptic();
      showToast(`You signed version ${signature.versionNumber}`);
      onClose();
    },
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={`Sign version ${signature.versionNumber}`}>
      <RowGroup>
        <Row title="Signing as" value={joinDetails(signature.signerName, getCountryName(signature.signerCountry))} />
        <Row title="File fingerprint" value={formatFingerprint(signature.fileSha256)} />
      </RowGroup>
      <SignatureFields control={form.control} signerName={signature.signerName} />
      <SubmitButton form={form} label="Sign document" icon="draw" />
    </Sheet>
  );
}

interface SignatureFieldsProps {
  control: Control<RequestInput<'signDocument'>, unknown, Input<'signDocument'>>;
  signerName: string;
}

/**
 * Reads the values inside the sheet. Props reach a sheet's content one commit late, and in between a native text input
 * would restore its previous `value`.
 */
function SignatureFields({ control, signerName }: SignatureFieldsProps): ReactNode {
  const mark = useController({ control, name: 'mark' });
  const consent = useController({ control, name: 'hasConsented' });
  // The form nests this message under `strokes` or `text`, depending on the type of the mark.
  const markError = mark.fieldState.invalid ? signatureMarkSchema.safeParse(mark.field.value).error : undefined;

  return (
    <>
      <SignatureMarkField mark={mark.field.value} signerName={signerName} onChange={mark.field.onChange} />
      <ConsentField isChecked={Boolean(consent.field.value)} onChange={consent.field.onChange} />
      <Notice tone="danger" message={markError?.issues[0]?.message ?? consent.fieldState.error?.message} />
    </>
  );
}
