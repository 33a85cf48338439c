import type { FridgeItem } from '../contract/fridge-item';
import type { Receipt, ReceiptChange, ReceiptLine } from '../contract/receipt';
import type { Day } from './days';
import { estimateExpiry } from './expiry';
import { completeItem } from './items';

type Purchase = Pick<Receipt, 'purchasedOn' | 'lines'>;

function hasEstimatedDate(line: ReceiptLine, purchasedOn: Day): boolean {
  return line.estExpiresOn === estimateExpiry(line.category, purchasedOn);
}

/** A new purchase date moves the estimated dates with it, and leaves those set by hand. */
export function changeReceipt<Changed extends Purchase>(receipt: Changed, change: ReceiptChange): Changed {
  const purchasedOn = change.purchasedOn ?? receipt.purchasedOn;
  const redate = (line: ReceiptLine) =>
    hasEstimatedDate(line, receipt.purchasedOn)
      ? { ...line, estExpiresOn: estimateExpiry(line.category, purchasedOn) }
      : line;
  return { ...receipt, purchasedOn, lines: change.lines ?? receipt.lines.map(redate) };
}

export function itemFromLine(line: ReceiptLine, purchasedOn: Day): FridgeItem {
  const expirySource = hasEstimatedDate(line, purchasedOn) ? 'receipt' : 'user';
  return completeItem(
    { ...line, pricePaidEur: line.priceEur, expiresOn: line.estExpiresOn, expirySource },
    purchasedOn,
  );
}

export function tickedItems({ purchasedOn, lines }: Purchase): FridgeItem[] {
  return lines.filter((line) => line.included).map((line) => itemFromLine(line, purchasedOn));
}
