import type { Page } from '@playwright/test';
import QRCode from 'qrcode';

/** From now on the page's camera films a QR code with this text. The app's own decoder has to read it. */
export async function showToCamera(page: Page, text: string) {
  await page.evaluate(
    async (source) => {
      const filmed = ((window as any).filmed ??= new Image());
      filmed.src = source;
      await filmed.decode();
      navigator.mediaDevices.getUserMedia = async () => {
        const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 480 });
        setInterval(() => canvas.getContext('2d')!.drawImage(filmed, 0, 0), 100);
        return canvas.captureStream();
      };
    },
    await QRCode.toDataURL(text, { width: 480, margin: 8 }),
  );
}
