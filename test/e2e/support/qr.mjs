import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import QRCode from 'qrcode';

/** A PNG of a locator as it is drawn, or of a text as a QR code. A PNG stays as it is. */
export async function pictureOf(subject) {
  if (Buffer.isBuffer(subject)) return subject;
  return typeof subject === 'string' ? QRCode.toBuffer(subject) : subject.screenshot();
}

/** The text of the QR code in a locator, decoded from its pixels. */
export async function readQr(subject) {
  const { data, width, height } = PNG.sync.read(await pictureOf(subject));
  const code = jsQR(new Uint8ClampedArray(data), width, height);
  if (!code) throw new Error(`No QR code can be read in that ${width}×${height} picture.`);
  return code.data;
}
