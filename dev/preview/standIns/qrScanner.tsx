import jsQR from 'jsqr';
import {useEffect, useState, type CSSProperties, type ReactNode} from 'react';

import type {QrScanner, ViewfinderProps} from '@/services/qrScanner';
import {useSwitches} from '../switches';

const LENS: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'grid',
  placeItems: 'center',
  padding: '20%',
  background: 'radial-gradient(circle, #475569, #0f172a 75%)',
  color: '#fff',
  fontSize: 14,
  textAlign: 'center',
  cursor: 'pointer',
};
const PICTURE: CSSProperties = {
  position: 'absolute',
  width: '60%',
  height: '60%',
  objectFit: 'contain',
};

async function codeIn(picture: Blob): Promise<string | undefined> {
  const image = await createImageBitmap(picture);
  const {width, height} = image;
  const canvas = new OffscreenCanvas(width, height).getContext('2d')!;
  canvas.drawImage(image, 0, 0);
  return jsQR(canvas.getImageData(0, 0, width, height).data, width, height)
    ?.data;
}

/** It sees whatever picture is chosen or pasted. */
function Viewfinder({onCode, onError}: ViewfinderProps): ReactNode {
  const [pictureUri, setPictureUri] = useState<string>();

  function lookAt(picture?: File): void {
    if (!picture) return;
    setPictureUri(URL.createObjectURL(picture));
    codeIn(picture).then(text => text && onCode(text), onError);
  }

  useEffect(() => {
    const paste = (event: ClipboardEvent): void =>
      lookAt(event.clipboardData?.files[0]);
    document.addEventListener('paste', paste);
    return () => document.removeEventListener('paste', paste);
  });

  return (
    <label dir="ltr" style={LENS}>
      {pictureUri ? (
        <img src={pictureUri} alt="" style={PICTURE} />
      ) : (
        'Paste a picture of the code, or click to choose one'
      )}
      <input
        hidden
        type="file"
        accept="image/*"
        aria-label="What the camera sees"
        onChange={event => lookAt(event.target.files?.[0])}
      />
    </label>
  );
}

export const qrScanner: QrScanner = {
  useAccess: () =>
    useSwitches(switches => switches.cameraRefused) ? 'refused' : 'granted',
  Viewfinder,
};
