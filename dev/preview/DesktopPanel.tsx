import type {ReactNode} from 'react';

import {serverUrl} from './serverUrl';

export function DesktopPanel(): ReactNode {
  return (
    <>
      <h2>A computer</h2>
      <p>
        Open{' '}
        <a href={serverUrl} target="_blank">
          the desktop page
        </a>{' '}
        and take a screenshot of its QR code. In the app, go to More, Link
        desktop, Scan the code, and paste the picture or choose its file.
      </p>
    </>
  );
}
