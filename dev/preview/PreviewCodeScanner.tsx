import jsQR from 'jsqr';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { CodeScannerProps } from '../../src/services/CodeScanner';
import { findQrImageUrl } from '../mail/mailContent';
import './camera.css';
import { useInbox } from './useInbox';

const FRAME_INTERVAL_MS = 50;
const FOCUS_FRAME_COUNT = 8;
const SHOWN_FRAME_COUNT = 50;

async function decodeQrImage(url: string): Promise<string | undefined> {
  const image = await createImageBitmap(await (await fetch(url)).blob());
  const { width, height } = image;
  const context = new OffscreenCanvas(width, height).getContext('2d')!;
  context.drawImage(image, 0, 0);
  return jsQR(context.getImageData(0, 0, width, height).data, width, height)
    ?.data;
}

/** Decodes the inbox's QR images. Like the native scanner, it calls `onScan` per frame. */
export function PreviewCodeScanner({
  isActive,
  isTorchOn,
  onScan,
  onReady,
}: CodeScannerProps): ReactElement {
  const mails = useInbox().filter(findQrImageUrl);
  const [shownImageUrl, setShownImageUrl] = useState<string>();
  const reportScan = useEffectEvent(onScan);
  const reportReady = useEffectEvent(onReady);

  useEffect(() => reportReady({ hasTorch: true }), []);

  useEffect(() => {
    if (!shownImageUrl || !isActive) {
      setShownImageUrl(undefined);
      return;
    }
    const decodedText = decodeQrImage(shownImageUrl);
    let frameCount = 0;
    const timer = setInterval(() => {
      frameCount += 1;
      if (frameCount > SHOWN_FRAME_COUNT) {
        setShownImageUrl(undefined);
      } else if (frameCount > FOCUS_FRAME_COUNT) {
        decodedText.then(text => text && reportScan(text));
      }
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, shownImageUrl]);

  return (
    <div className="camera" data-torch={isTorchOn}>
      {shownImageUrl ? (
        <img src={shownImageUrl} alt="The QR code in front of the camera" />
      ) : (
        <div className="camera-inbox">
          <p>
            {mails.length > 0
              ? 'Preview camera: pick a code'
              : 'The inbox has no invitation.'}
          </p>
          {mails.map(mail => (
            <button
              key={mail.id}
              onClick={() => setShownImageUrl(findQrImageUrl(mail))}
            >
              <img src={findQrImageUrl(mail)} alt="" />
              <span>{mail.to}</span>
            </button>
          ))}
        </div>
      )}
    </div>
  );
}
