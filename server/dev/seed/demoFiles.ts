import { Readable } from 'node:stream';
import type { Attachment } from '../../src/attachments/schemas.ts';
import { uploadAttachment } from '../../src/attachments/upload.ts';
import type { UserContext } from '../../src/dependencies.ts';
import { buildBlackboardImage, buildCellImage, buildPdf } from './demoFileContents.ts';

interface DemoFile {
  name: string;
  buildBytes: () => Buffer | Promise<Buffer>;
}

export type DemoFileName = 'board' | 'cell' | 'worksheet' | 'ballads' | 'packingList';

function definePdf(title: string, lines: string[]): DemoFile {
  return { name: `${title}.pdf`, buildBytes: () => buildPdf(title, lines) };
}

export const DEMO_FILES: Record<DemoFileName, DemoFile> = {
  board: { name: 'Tafelbild Brüche.jpg', buildBytes: buildBlackboardImage },
  cell: { name: 'Pflanzenzelle.jpg', buildBytes: buildCellImage },
  worksheet: definePdf('Arbeitsblatt Brüche', [
    '1. Kürze so weit wie möglich: 6/8, 15/25, 18/42',
    '2. Erweitere auf den Nenner 24: 1/3, 5/6, 7/8',
    '3. Berechne: 1/2 + 1/4, 2/3 + 1/6, 3/5 - 1/10',
  ]),
  ballads: definePdf('Merkblatt Balladen', [
    'Eine Ballade erzählt eine Geschichte in Versen und Strophen.',
    'Sie enthält wörtliche Rede und steuert auf einen Höhepunkt zu.',
    'Reimschema: Paarreim aabb, Kreuzreim abab, umarmender Reim abba',
  ]),
  packingList: definePdf('Packliste', [
    'Regenjacke und feste Schuhe',
    'Essen und Trinkflasche',
    'Schülerausweis und Ticket',
  ]),
};

/** Returns an unattached upload of the user of `context`. */
export async function uploadDemoFile(
  context: UserContext,
  classId: string,
  fileName: DemoFileName,
): Promise<Attachment> {
  const { name, buildBytes } = DEMO_FILES[fileName];
  return uploadAttachment(context, { classId, name, storage: 'cloud' }, Readable.from(await buildBytes()));
}
