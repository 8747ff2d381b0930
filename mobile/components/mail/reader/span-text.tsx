import type { MailSpan } from '@paraph/api-schema';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Text, type TextProps } from '@/components/ui/text';

export interface LinkHandlerProps {
  onPressLink: (url: string) => void;
}

interface SpanTextProps extends LinkHandlerProps, Pick<TextProps, 'variant' | 'color' | 'role' | 'className'> {
  spans: MailSpan[];
}

export function SpanText({ spans, onPressLink, ...textProps }: SpanTextProps): ReactNode {
  return (
    <Text selectable {...textProps}>
      {spans.map(({ text, isBold, isItalic, isStrikethrough, url }, index) => (
        <Text
          key={index}
          role={url ? 'link' : undefined}
          onPress={url ? () => onPressLink(url) : undefined}
          variant={textProps.variant}
          weight={isBold ? 'bold' : undefined}
          color={url ? 'primary' : textProps.color}
          className={clsx(isItalic && 'italic', isStrikethrough ? 'line-through' : url && 'underline')}
        >
          {text}
        </Text>
      ))}
    </Text>
  );
}
