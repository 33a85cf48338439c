import { PhotoWorker } from '../images/photo-worker';
import type { ReceiptReader } from '../parts/photo-readers';
import { describeReceipt } from './describe-receipt';
import { parseReceipt } from './parser/parse-receipt';

/** Enough for the small print of a long receipt that fills a fraction of the photo. */
const PHOTO_PIXELS = 8_000_000;
/** More than this could not be read before their deadline. */
const MOST_WAITING = 6;
const IDLE_MS = 5 * 60_000;

export function createOcrReceiptReader(): ReceiptReader {
  const ocr = new PhotoWorker<string[]>({
    name: 'ocr',
    besideUrl: import.meta.url,
    mostWaiting: MOST_WAITING,
    idleMs: IDLE_MS,
  });
  return {
    async read(photo, today, signal) {
      const rows = await ocr.run(() => photo.toJpeg(PHOTO_PIXELS), signal);
      return describeReceipt(parseReceipt(rows), today);
    },
    close: async () => ocr.close(),
  };
}
