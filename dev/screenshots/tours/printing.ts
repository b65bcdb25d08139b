import {writeFileSync} from 'node:fs';
import path from 'node:path';

import type {Language} from '@domain/languages';
import {writeBill} from '../../driver/bills';
import type {Phone} from '../../driver/Phone';
import {fillWifiPrinter, printedBy} from '../../driver/printing';
import {ROOT} from '../../expo';
import {LOGINS} from '../../logins';
import {paperSvg} from '../../printer/paperSvg';
import {closedAddress} from '../../printer/standInPrinter';
import type {Stage, Tour} from '../tour';

const SWEETS: Record<Language, string> = {
  en: 'Special laddu made with pure ghee, large gift box',
  ur: 'خالص دیسی گھی کے اسپیشل لڈو، تحفے والا بڑا ڈبہ',
  hi: 'शुद्ध देसी घी के स्पेशल लड्डू, तोहफ़े वाला बड़ा डिब्बा',
  bn: 'খাঁটি ঘিয়ের স্পেশাল লাড্ডু, উপহারের বড় বাক্স',
};

/** Writes a job's bytes, and beside them a picture of its paper. */
async function keepJob(
  {page}: Phone,
  name: string,
  job: Uint8Array,
): Promise<void> {
  const file = path.join(ROOT, 'screenshots', name);
  const desk = await page.context().browser()?.newPage();
  await desk?.setContent(paperSvg(job));
  await desk?.locator('svg').screenshot({path: `${file}.png`});
  await desk?.close();
  writeFileSync(`${file}.bin`, job);
}

async function settings({phone, t, draw}: Stage): Promise<void> {
  await phone.set({bluetoothRefused: true, bluetoothOff: true});
  await phone.tap(t('tabs.more'), t('settings.printer'));
  await draw('printer-bluetooth-refused');
  await phone.set({bluetoothRefused: false});
  await phone.tap(t('common.retry'));
  await draw('printer-bluetooth-off');
  await phone.tap(
    t('printing.switchOn'),
    t('printing.search'),
    'Counter printer…',
  );
  await phone.sees('Pocket printer');
  await draw('printer-bluetooth');
  await phone.tap(t('printing.over_usb'));
  await draw('printer-usb');
  await fillWifiPrinter(phone, 80, '127.0.0:0');
  await phone.tap(t('common.save'));
  await draw('printer-wifi-refused');
  await phone.tap(t('common.back'), t('common.discard'));
}

async function receipts({phone, t, language, draw}: Stage): Promise<void> {
  await writeBill(phone, 'sale', {
    party: 'Bilal',
    lines: [
      {item: 'Sugar', qty: '2.5'},
      {text: SWEETS[language], qty: '2', price: '850'},
    ],
    discount: '12.50',
    paid: '500',
  });
  await draw('print-tile');
  await phone.tap(t('printing.print'));
  await fillWifiPrinter(phone, 58, await closedAddress());
  await phone.page.mouse.wheel(0, 350);
  await draw('printer-preview');
  await phone.tap(t('printing.saveAndPrint'));
  await phone.sees(t('printing.notFound'));
  await draw('print-not-found');

  await phone.tap(t('common.close'), t('printing.over_bt'), 'Counter printer…');
  await keepJob(
    phone,
    `receipt-${language}-58`,
    await printedBy(phone, t('printing.saveAndPrint')),
  );

  await phone.set({bluetoothOff: true});
  await phone.doesNotSee(t('printing.sent'));
  await phone.tap(t('printing.print'));
  await phone.sees(t('printing.bluetoothOff'));
  await draw('print-bluetooth-off');
  await phone.tap(t('printing.settings'));
  await fillWifiPrinter(phone, 80);
  await keepJob(
    phone,
    `receipt-${language}-80`,
    await printedBy(phone, t('printing.saveAndPrint')),
  );
}

export const tour: Tour = async stage => {
  await stage.phone.signIn(LOGINS.owner.phone);
  await settings(stage);
  await receipts(stage);
};
