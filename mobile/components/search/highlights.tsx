import type { HighlightedText } from '@paraph/api-schema';
import { Fragment, type ReactNode } from 'react';

import { Text, type TextProps } from '@/components/ui/text';

interface HighlightsProps {
  excerpt: HighlightedText;
  /** The variant of the enclosing `Text`. */
  variant: TextProps['variant'];
}

export function Highlights({ excerpt: { text, highlights }, variant }: HighlightsProps): ReactNode {
  return (
    <>
      {highlights.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(highlights[index - 1]?.end ?? 0, start)}
          <Text variant={variant} weight="semibold" color="primary" className="bg-primary-tint">
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(highlights.at(-1)?.end ?? 0)}
    </>
  );
}
