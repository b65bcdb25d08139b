import type {Phone} from './Phone';

/** Longer than a tap. */
const HOLD_MS = 600;

/** From the voice screen. It holds the button until the whole sentence shows, and does not let go. */
export async function holdAndSay(
  phone: Phone,
  sentence: string,
): Promise<void> {
  const {page, t} = phone;
  await page.evaluate(spoken => window.setSpoken(spoken), {sentence});
  await phone.control(t('voice.hold')).hover();
  await page.mouse.down();
  await phone.sees(`${t('voice.listening')} ${sentence}`);
  await page.waitForTimeout(HOLD_MS);
}

/** From any tab. It ends on the draft. */
export async function speak(phone: Phone, sentence: string): Promise<void> {
  const {t} = phone;
  await phone.tap(t('tabs.home'), t('home.voice'));
  await holdAndSay(phone, sentence);
  await phone.page.mouse.up();
  await phone.sees(t('voice.draftTitle'));
}

/** From the voice screen, once it is set to typing. It ends on the draft. */
export async function typeSentence(
  phone: Phone,
  sentence: string,
): Promise<void> {
  await phone.type(phone.t('voice.sentence'), sentence);
  await phone.tap(phone.t('voice.read'));
  await phone.sees(phone.t('voice.draftTitle'));
}
