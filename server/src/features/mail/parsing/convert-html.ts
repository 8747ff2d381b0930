import { unescape } from 'node:querystring';

import type { MailBlock, MailBody } from '@paraph/api-schema';
import { type ChildNode, type Element, isTag, isText } from 'domhandler';
import { parseDocument } from 'htmlparser2';

import { BlockBuilder, PLAIN_FORMAT, type TextFormat } from './block-builder';
import { convertTable } from './convert-table';
import { finishBody } from './finish-body';
import { applyElementFormat, getElementLayout, isHiddenElement } from './html-elements';

const MAX_ELEMENT_DEPTH = 400;
const MAX_TRACKING_PIXEL_WIDTH = 2;

/** What a node inherits from its ancestors. */
interface Scope {
  builder: BlockBuilder;
  format: TextFormat;
  depth: number;
  isPreformatted: boolean;
  /** Set inside `<ol>`. */
  listCounter?: { nextNumber: number };
  /** Shared by every scope of the document. */
  document: { contentIds: Set<string>; hasBlockedImages: boolean; isTruncated: boolean };
}

/** Builds the body from text, a few formats and the images in `contentIds`. No markup passes through. */
export function convertHtml(html: string, contentIds: Set<string>): MailBody {
  const document = { contentIds, hasBlockedImages: false, isTruncated: false };
  const scope = { format: PLAIN_FORMAT, depth: 0, isPreformatted: false, document };
  const { blocks, isTruncated } = finishBody(convertNodes(parseDocument(html).children, scope));
  return { blocks, hasBlockedImages: document.hasBlockedImages, isTruncated: isTruncated || document.isTruncated };
}

function convertNodes(nodes: ChildNode[], scope: Omit<Scope, 'builder'>): MailBlock[] {
  const builder = new BlockBuilder();
  for (const node of nodes) appendNode(node, { ...scope, builder });
  return builder.blocks;
}

function appendNode(node: ChildNode, scope: Scope): void {
  const { builder, format } = scope;
  if (isText(node) && scope.isPreformatted) builder.appendPreformattedText(node.data, format);
  else if (isText(node)) builder.appendText(node.data, format);
  else if (scope.depth > MAX_ELEMENT_DEPTH) scope.document.isTruncated = true;
  else if (isTag(node) && !isHiddenElement(node)) appendElement(node, createChildScope(node, scope));
}

function createChildScope(element: Element, scope: Scope): Scope {
  const childScope = { ...scope, format: applyElementFormat(element, scope.format), depth: scope.depth + 1 };
  if (element.name === 'pre') childScope.isPreformatted = true;
  if (element.name === 'ul') childScope.listCounter = undefined;
  if (element.name === 'ol') childScope.listCounter = { nextNumber: Number(element.attribs.start) || 1 };
  return childScope;
}

function appendElement(element: Element, scope: Scope): void {
  const { builder } = scope;
  const { quoteDepth } = scope.format.block;
  switch (element.name) {
    case 'br':
      return builder.breakLine();
    case 'hr':
      return builder.addBlock({ type: 'divider', quoteDepth });
    case 'img':
      return appendImage(element, scope);
    case 'table':
      for (const block of convertTable(element, quoteDepth, (cell) => convertNodes([cell], scope))) {
        builder.addBlock(block);
      }
      return;
    case 'li':
      builder.listMarker = scope.listCounter ? `${scope.listCounter.nextNumber++}.` : '•';
      appendContainer(element, scope);
      builder.listMarker = undefined;
      return;
    default:
      return appendContainer(element, scope);
  }
}

function appendContainer(element: Element, scope: Scope): void {
  const layout = getElementLayout(element);
  function markBoundary(): void {
    if (layout === 'paragraph') scope.builder.endBlock();
    if (layout === 'line') scope.builder.endLine();
  }

  markBoundary();
  for (const child of element.children) appendNode(child, scope);
  markBoundary();
}

function appendImage({ attribs }: Element, { builder, format, document }: Scope): void {
  const contentId = unescape(/^cid:(.+)/i.exec(attribs.src ?? '')?.[1] ?? '');
  if (contentId && document.contentIds.has(contentId)) {
    return builder.addBlock({ type: 'image', contentId, quoteDepth: format.block.quoteDepth });
  }
  if (Number.parseInt(attribs.width ?? '', 10) <= MAX_TRACKING_PIXEL_WIDTH) return;

  document.hasBlockedImages = true;
  // An image inside a link is often a button, which would otherwise disappear.
  if (format.span.url && attribs.alt) builder.appendText(` ${attribs.alt} `, format);
}
