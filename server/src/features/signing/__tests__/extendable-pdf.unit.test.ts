import { PDF, PdfArray, PdfDict, PdfName, PdfNumber } from '@libpdf/core';
import { createPdf } from '@paraph/dev/fixtures/pdf';
import { describe, expect, it } from 'vitest';

import { loadExtendablePdf } from '../pdf/extendable-pdf';

/** A PDF whose only page inherits /Rotate 90 from the root of the page tree or from a node below it. */
async function createPdfWithInheritedRotation(source: 'root' | 'inner node'): Promise<Uint8Array> {
  const pdf = await PDF.load(await createPdf());
  const [page] = pdf.getPages();
  const rootRef = page.dict.getRef('Parent');
  const root = page.dict.getDict('Parent', (ref) => pdf.getObject(ref));
  if (!rootRef || !root) throw new Error('the page has no /Parent');

  const kids = new PdfArray([page.ref]);
  const innerNode = PdfDict.of({ Type: PdfName.of('Pages'), Parent: rootRef, Kids: kids, Count: PdfNumber.of(1) });
  const innerNodeRef = pdf.register(innerNode);
  root.set('Kids', new PdfArray([innerNodeRef]));
  page.dict.set('Parent', innerNodeRef);
  (source === 'root' ? root : innerNode).set('Rotate', PdfNumber.of(90));
  return pdf.save();
}

describe('loadExtendablePdf', () => {
  it.each(['root', 'inner node'] as const)('moves /Rotate from the %s to the existing page', async (source) => {
    const pdf = await loadExtendablePdf(await createPdfWithInheritedRotation(source));

    const page = pdf?.getPage(0)?.dict;
    const parent = page?.getDict('Parent', (ref) => pdf?.getObject(ref) ?? null);
    expect([page?.getNumber('Rotate')?.value, parent?.has('Rotate')]).toEqual([90, false]);
  });

  it('returns undefined for a PDF with restricted permissions', async () => {
    const pdf = await PDF.load(await createPdf());
    pdf.setProtection({ ownerPassword: 'owner', permissions: { modify: false } });

    expect(await loadExtendablePdf(await pdf.save())).toBeUndefined();
  });

  it.each(['Perms', 'Collection'])('returns undefined for a catalog with /%s', async (key) => {
    const pdf = await PDF.load(await createPdf());
    pdf.getCatalog().set(key, new PdfDict());

    expect(await loadExtendablePdf(await pdf.save())).toBeUndefined();
  });

  it('returns undefined for a file that does not parse', async () => {
    expect(await loadExtendablePdf(Buffer.from('%PDF-1.7'))).toBeUndefined();
  });
});
