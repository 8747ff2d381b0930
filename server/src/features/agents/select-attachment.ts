import { type Attachment, getAttachmentKind } from '@paraph/api-schema';

import { foldWords } from './fold-words';

type NamedFile = Pick<Attachment, 'fileName' | 'mimeType'>;

/** The file that `text` names, else the first with an expected name, else the first that is not an image. */
export function selectAttachment<TFile extends NamedFile>(
  { attachments, text }: { attachments: TFile[]; text: string },
  isExpectedName?: (fileName: string) => boolean,
): TFile | undefined {
  return (
    findNamedFile(attachments, text) ??
    attachments.find(({ fileName }) => isExpectedName?.(fileName)) ??
    attachments.find(({ mimeType }) => getAttachmentKind(mimeType) !== 'image') ??
    attachments[0]
  );
}

export function getFileTitle(fileName: string): string {
  return fileName.replace(/\.\w+$/, '').replaceAll('_', ' ');
}

/** The longest name in `text` wins, because "lease v2" also contains the title of lease.pdf. */
function findNamedFile<TFile extends NamedFile>(files: TFile[], text: string): TFile | undefined {
  const foldedText = foldWords(text);
  const matches = files
    .flatMap((file) => [file.fileName, getFileTitle(file.fileName)].map((name) => ({ file, name: foldWords(name) })))
    .filter(({ name }) => foldedText.includes(name));
  return matches.sort((first, second) => second.name.length - first.name.length)[0]?.file;
}
