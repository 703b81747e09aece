import { pictureOf } from './qr.mjs';

/** Makes the page's camera film a canvas. Permission is still the browser's to give or deny. */
export function installCamera(context) {
  return context.addInitScript(() => {
    const SIDE = 720;
    const FRAME_MS = 150;
    if (!navigator.mediaDevices) return;

    function drawFrame(pen) {
      const picture = window.pictureBeforeCamera;
      pen.fillStyle = picture ? 'white' : 'darkslategray';
      pen.fillRect(0, 0, SIDE, SIDE);
      if (!picture) return;
      const scale = (0.8 * SIDE) / Math.max(picture.width, picture.height);
      const [width, height] = [picture.width * scale, picture.height * scale];
      pen.drawImage(picture, (SIDE - width) / 2, (SIDE - height) / 2, width, height);
    }

    navigator.mediaDevices.getUserMedia = async () => {
      const { state } = await navigator.permissions.query({ name: 'camera' });
      if (state !== 'granted') throw new DOMException('Permission denied', 'NotAllowedError');

      const canvas = Object.assign(document.createElement('canvas'), { width: SIDE, height: SIDE });
      const pen = canvas.getContext('2d');
      const stream = canvas.captureStream();
      const timer = setInterval(
        () => (stream.active ? drawFrame(pen) : clearInterval(timer)),
        FRAME_MS,
      );
      drawFrame(pen);
      return stream;
    };
  });
}

/** Holds a locator, a PNG or a text's QR code before the camera; null takes it away. */
export async function showToCamera(page, subject) {
  const base64 = subject === null ? null : (await pictureOf(subject)).toString('base64');
  await page.evaluate(async (png) => {
    const picture = png && Object.assign(new Image(), { src: `data:image/png;base64,${png}` });
    await picture?.decode();
    window.pictureBeforeCamera = picture;
  }, base64);
}
