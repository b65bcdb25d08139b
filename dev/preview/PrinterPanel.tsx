import {useEffect, useState, type ReactNode} from 'react';

import type {PrinterState} from '../printer/routes';
import {serverUrl} from './serverUrl';
import {printerState} from './standIns/printers';

/** The stand-in printer's address, and the last paper that came out of it. */
export function PrinterPanel(): ReactNode {
  const [printer, setPrinter] = useState<PrinterState | null>(null);
  useEffect(() => {
    const timer = setInterval(
      () => printerState().then(setPrinter, () => setPrinter(null)),
      1000,
    );
    return () => clearInterval(timer);
  }, []);
  if (!printer) return null;

  const [host, port] = printer.address.split(':');
  return (
    <>
      <h2>Stand-in printer</h2>
      <p>
        <b>
          {host}, port {port}
        </b>
        The Bluetooth and USB devices lead to it too.
      </p>
      {printer.printed > 0 && (
        <img
          alt={`Receipt ${printer.printed}`}
          src={`${serverUrl}/dev/printer/papers/${printer.printed}`}
          style={{maxWidth: '100%'}}
        />
      )}
    </>
  );
}
