import {asTyped, printerSchema} from './printerForm';

const wifi = (host, port = '9100') =>
  printerSchema.safeParse({...asTyped(null), transport: 'wifi', host, port});

test.each([
  ' 192.168.1.50 ',
  '192.168.001.050',
  '۱۹۲۔۱۶۸۔۱۔۵۰',
  '১৯২.১৬৮.১.৫০',
  '192,168,1,50',
  '\u200E192.168.1.50',
])('the address "%s" is read as it was meant', host => {
  expect(wifi(host).data.address).toBe('192.168.1.50:9100');
});

test.each([
  '',
  '192.168.1',
  '192.168.1.256',
  '192.168.1.50:9100',
  'printer',
  '0.0.0.0',
  '255.255.255.0',
])('the address "%s" is refused under its field', host => {
  expect(wifi(host).error.issues).toMatchObject([
    {path: ['host'], message: 'printing.badHost'},
  ]);
});

test.each(['', '0', '65536', '91.5', '1e3', '-1'])(
  'the port "%s" is refused under its field',
  port => {
    expect(wifi('192.168.1.50', port).error.issues).toMatchObject([
      {path: ['port'], message: 'printing.badPort'},
    ]);
  },
);

test('Bluetooth is not saved until a printer is chosen', () => {
  expect(printerSchema.safeParse(asTyped(null)).error.issues).toMatchObject([
    {path: ['bt'], message: 'printing.chooseOne'},
  ]);
});

test.each([
  {transport: 'bt', address: '02:00:00:00:00:01', name: 'Counter', widthMm: 58},
  {
    transport: 'wifi',
    address: '192.168.1.50:9101',
    name: '192.168.1.50',
    widthMm: 80,
  },
  {transport: 'usb', address: '1:1', name: 'Till', widthMm: 80},
])(
  'a $transport printer that is opened and saved again stays the same',
  printer => {
    expect(printerSchema.parse(asTyped(printer))).toEqual(printer);
  },
);
