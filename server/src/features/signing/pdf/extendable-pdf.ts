import { PDF, type PdfDict, type PdfRef } from '@libpdf/core';

const INHERITABLE_PAGE_KEYS = ['Resources', 'MediaBox', 'CropBox', 'Rotate'];

/** Returns the PDF, ready for `addPage`, or undefined if `content` must stay untouched. */
export async function loadExtendablePdf(content: Uint8Array): Promise<PDF | undefined> {
  try {
    const pdf = await PDF.load(content);
    if (pdf.isEncrypted || pdf.recoveredViaBruteForce || pdf.getPageCount() === 0) return undefined;
    if (isSigned(pdf) || isDrawnByReader(pdf)) return undefined;
    moveInheritedAttributesToPages(pdf);
    return pdf;
  } catch {
    // PDF readers open files that this parser rejects. Such a file is embedded like any other type.
    return undefined;
  }
}

/** /Perms holds a certification or usage-rights signature, which need not belong to a field. */
function isSigned(pdf: PDF): boolean {
  const signatureFields = pdf.getForm()?.getSignatureFields() ?? [];
  return pdf.getCatalog().has('Perms') || signatureFields.some((field) => field.isSigned());
}

/** A reader hides the pages of a portfolio or an XFA form, and modifies a form with /NeedAppearances on opening. */
function isDrawnByReader(pdf: PDF): boolean {
  const catalog = pdf.getCatalog();
  const form = catalog.getDict('AcroForm', (ref) => pdf.getObject(ref));
  return Boolean(catalog.has('Collection') || form?.has('XFA') || form?.getBool('NeedAppearances')?.value);
}

/**
 * `addPage` flattens the page tree and loses what pages inherit from its inner nodes, which can blank or resize them.
 * The new page would also inherit the root's /Rotate and /CropBox.
 */
function moveInheritedAttributesToPages(pdf: PDF): void {
  const ancestorsByPage = new Map(pdf.getPages().map(({ dict }) => [dict, getAncestors(pdf, dict)]));
  for (const key of INHERITABLE_PAGE_KEYS) {
    for (const [page, ancestors] of ancestorsByPage) {
      const inheritedValue = ancestors.find((node) => node.has(key))?.get(key);
      if (inheritedValue && !page.has(key)) page.set(key, inheritedValue);
    }
    for (const node of [...ancestorsByPage.values()].flat()) node.delete(key);
  }
}

/** Returns the nearest ancestor first, and stops at a cycle. */
function getAncestors(pdf: PDF, page: PdfDict): PdfDict[] {
  const getParent = (node: PdfDict) => node.getDict('Parent', (ref: PdfRef) => pdf.getObject(ref));
  const ancestors: PdfDict[] = [];
  for (let node = getParent(page); node && !ancestors.includes(node); node = getParent(node)) ancestors.push(node);
  return ancestors;
}
