import { describeReceipt } from '../../server/src/receipts/describe-receipt';
import { parseReceipt } from '../../server/src/receipts/parser/parse-receipt';

/** Reads a receipt's text as if OCR had found it on 6 April 2025. Two spaces part its columns. */
export function readPaper(paper: string) {
  const receipt = describeReceipt(parseReceipt(paper.trim().split('\n')), '2025-04-06');
  const summary = receipt.lines.map(
    ({ included, name, quantity, unit, price }) =>
      `${included ? '' : 'not food: '}${name}, ${quantity} ${unit}, ${price}`,
  );
  return { ...receipt, summary };
}
