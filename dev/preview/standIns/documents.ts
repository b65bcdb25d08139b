import axios from 'axios';

import type {PdfFile, PdfMaker, Sharing} from '@/services/documents';
import {happen} from '../happenings';
import {serverUrl} from '../serverUrl';
import {useSwitches} from '../switches';

export const pdfMaker: PdfMaker = {
  async make(html, name) {
    if (useSwitches.getState().pdfFails)
      throw new Error('The PDF could not be made');
    const {data} = await axios.post<Blob>(
      `${serverUrl}/dev/pdf`,
      {html},
      {responseType: 'blob'},
    );
    return {uri: URL.createObjectURL(data), name};
  },
  // The browser frees them when the page closes.
  clearBefore: async () => {},
};

function openPdf(what: string, file: PdfFile): Promise<void> {
  window.open(file.uri);
  return happen({what, file});
}

export const sharing: Sharing = {
  async pdfToWhatsApp(pdf, phone) {
    if (useSwitches.getState().noWhatsApp) return false;
    await openPdf(`WhatsApp to ${phone}`, pdf);
    return true;
  },
  async textToWhatsApp(text, phone) {
    if (useSwitches.getState().noWhatsApp) return false;
    await happen({what: `WhatsApp to ${phone}`, text});
    return true;
  },
  pdf: pdf => openPdf('Share sheet', pdf),
  async photos(photos) {
    for (const file of photos) await happen({what: 'Share sheet', file});
  },
  text: text => happen({what: 'Share sheet', text}),
};
