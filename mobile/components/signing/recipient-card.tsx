import { MAX_DISPLAY_NAME_LENGTH } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Row, type RowProps } from '@/components/ui/row';
import { EMAIL_INPUT_PROPS, FormTextField } from '@/components/ui/text-field';

interface RecipientCardProps extends Pick<RowProps, 'title' | 'subtitle' | 'leading'> {
  onMoveUp?: () => void;
  onRemove?: () => void;
  children: ReactNode;
}

/** One person in a form's list of signers or recipients. */
export function RecipientCard({ onMoveUp, onRemove, children, ...rowProps }: RecipientCardProps): ReactNode {
  const actions = (
    <View className="-my-2 -mr-2.5 flex-row">
      {onMoveUp && (
        <IconButton icon="arrow-upward" label={`Move ${rowProps.title} up`} color="muted" onPress={onMoveUp} />
      )}
      {onRemove && <IconButton icon="close" label={`Remove ${rowProps.title}`} color="muted" onPress={onRemove} />}
    </View>
  );
  return (
    <Card className="pt-1">
      <Row {...rowProps} trailing={actions} />
      <View className="gap-3 px-4 pb-4">{children}</View>
    </Card>
  );
}

interface ContactFieldsProps<TInput extends FieldValues, TOutput> {
  control: Control<TInput, unknown, TOutput>;
  namePath: FieldPath<TInput>;
  emailPath: FieldPath<TInput>;
}

export function ContactFields<TInput extends FieldValues, TOutput>({
  control,
  namePath,
  emailPath,
}: ContactFieldsProps<TInput, TOutput>): ReactNode {
  return (
    <>
      <FormTextField
        control={control}
        name={namePath}
        label="Full name"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
      />
      <FormTextField control={control} name={emailPath} label="E-mail address" {...EMAIL_INPUT_PROPS} />
    </>
  );
}
