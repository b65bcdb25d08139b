import {z} from 'zod';

import {problem} from '@domain/fields';
import {asciiDigits, withoutInvisibles} from '@domain/text';
import type {Printer} from '@/data/printer';

const USUAL_PORT = '9100';

function figuresIn(typed: string): string {
  return asciiDigits(withoutInvisibles(typed)).trim();
}

/** A printer's own test page pads with zeros, as in "192.168.001.050", which a socket could take for octal. */
function readHost(typed: string): string | null {
  const parts = figuresIn(typed).split(/\s*[.,۔٫]\s*/);
  if (parts.length !== 4 || !parts.every(part => /^\d{1,3}$/.test(part)))
    return null;
  const numbers = parts.map(Number);
  const namesOneDevice = numbers[0] > 0 && numbers[0] < 224;
  return namesOneDevice && Math.max(...numbers) <= 255
    ? numbers.join('.')
    : null;
}

function readPort(typed: string): number | null {
  const figures = figuresIn(typed);
  const port = Number(figures);
  return /^\d+$/.test(figures) && port >= 1 && port <= 65_535 ? port : null;
}

const device = z.object(
  {address: z.string(), name: z.string()},
  problem('printing.chooseOne'),
);
const widthMm = z.literal([58, 80]);

/** Each transport keeps its own fields, so looking at another loses nothing. */
const typedPrinter = z.object({
  transport: z.enum(['bt', 'wifi', 'usb']),
  bt: device.nullable(),
  usb: device.nullable(),
  host: z.string(),
  port: z.string(),
  widthMm,
});

export type TypedPrinter = z.infer<typeof typedPrinter>;

const chosenTransport = z.discriminatedUnion('transport', [
  z.object({transport: z.literal('bt'), bt: device, widthMm}),
  z.object({transport: z.literal('usb'), usb: device, widthMm}),
  z.object({
    transport: z.literal('wifi'),
    host: z
      .string()
      .transform(readHost)
      .pipe(z.string(problem('printing.badHost'))),
    port: z
      .string()
      .transform(readPort)
      .pipe(z.number(problem('printing.badPort'))),
    widthMm,
  }),
]);

export const printerSchema: z.ZodType<Printer, TypedPrinter> = typedPrinter
  .transform((typed): unknown => typed)
  .pipe(chosenTransport)
  .transform(chosen => {
    const common = {transport: chosen.transport, widthMm: chosen.widthMm};
    if (chosen.transport === 'bt') return {...common, ...chosen.bt};
    if (chosen.transport === 'usb') return {...common, ...chosen.usb};
    return {
      ...common,
      name: chosen.host,
      address: `${chosen.host}:${chosen.port}`,
    };
  });

export function asTyped(printer: Printer | null): TypedPrinter {
  const blank: TypedPrinter = {
    transport: printer?.transport ?? 'bt',
    bt: null,
    usb: null,
    host: '',
    port: USUAL_PORT,
    widthMm: printer?.widthMm ?? 58,
  };
  if (!printer) return blank;
  const {transport, address, name} = printer;
  if (transport !== 'wifi') return {...blank, [transport]: {address, name}};
  const [host, port] = address.split(':');
  return {...blank, host, port};
}
