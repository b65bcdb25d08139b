import {File} from 'expo-file-system';
import {generatePDF} from 'react-native-html-to-pdf';

import type {PdfMaker} from '@/services/documents';
import {colors} from '@/theme/colors';
import {clearSharedBefore, newSharedFolder} from './sharedCache';

// Unless it is told, iOS pads the page by 10 points and paints it beige.
const A4_PAGE = {width: 595, height: 842, padding: 0, bgColor: colors.white};

export const pdfMaker: PdfMaker = {
  async make(html, name) {
    const {filePath} = await generatePDF({html, ...A4_PAGE});
    const pdf = new File(newSharedFolder('pdfs'), name);
    // iOS reports success even when it wrote nothing. The move then throws.
    await new File(`file://${filePath}`).move(pdf);
    return {uri: pdf.uri, name};
  },

  clearBefore: async moment => clearSharedBefore('pdfs', moment),
};
