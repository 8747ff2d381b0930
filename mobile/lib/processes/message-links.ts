import type { MessageLink, Page } from '@paraph/api-schema';

interface MessageLinkSelection<TLink> {
  /** Oldest first. */
  links: TLink[];
  /** Set when the message is so old that a page which is not loaded yet may hold links of it. */
  missingPageCursor: string | null;
}

/** Returns undefined for a message without links, as before the first page has loaded, so that its row does not render again. */
export function selectMessageLinks<TLink extends Pick<MessageLink, 'messageSequenceNumber'>>(
  pages: Page<TLink>[],
  sequenceNumber: number,
): MessageLinkSelection<TLink> | undefined {
  const loadedLinks = pages.flatMap(({ items }) => items);
  const links = loadedLinks.filter((link) => link.messageSequenceNumber === sequenceNumber).reverse();
  const isFullyLoaded = sequenceNumber > (loadedLinks.at(-1)?.messageSequenceNumber ?? 0);
  const missingPageCursor = isFullyLoaded ? null : (pages.at(-1)?.nextCursor ?? null);
  return links.length > 0 || missingPageCursor ? { links, missingPageCursor } : undefined;
}
