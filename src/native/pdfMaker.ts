import {Directory, File, Paths} from 'expo-file-system';
import {generatePDF} from 'react-native-html-to-pdf';

import type {PdfMaker} from '@/services/documents';
import {colors} from '@/theme/colors';

// Unless it is told, iOS pads the page by 10 points and paints it beige.
const A4_PAGE = {width: 595, height: 842, padding: 0, bgColor: colors.white};

/**
 * In the cache, since Android shares files from nowhere else. Each PDF has a folder named for
 * the moment it was made, so a second of the same name can't replace one that is being sent.
 */
const pdfs = new Directory(Paths.cache, 'pdfs');

export const pdfMaker: PdfMaker = {
  async make(html, name) {
    const {filePath} = await generatePDF({html, ...A4_PAGE});
    const folder = new Directory(pdfs, String(Date.now()));
    folder.create({intermediates: true});
    const pdf = new File(folder, name);
    // iOS reports success even when it wrote nothing. The move then throws.
    await new File(`file://${filePath}`).move(pdf);
    return {uri: pdf.uri, name};
  },

  async clearBefore(moment) {
    if (!pdfs.exists) return;
    for (const folder of pdfs.list())
      if (Number(folder.name) < moment.getTime()) folder.delete();
  },
};
