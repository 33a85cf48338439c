import type { Day, DetectedIngredient, DishComponent, Receipt } from '@zestover/core';

/** An upload that has been checked, turned upright and stripped of its metadata. */
export interface Photo {
  /** Shrunk to at most this many pixels, keeping its shape. */
  toJpeg(maxPixels: number): Promise<Buffer>;
}

/** An empty list means that the photo shows no food. A failure is a thrown Refusal. */
export interface FoodPhotoReader {
  readFridge(photo: Photo, signal: AbortSignal): Promise<DetectedIngredient[]>;
  readDish(photo: Photo, signal: AbortSignal): Promise<{ title: string; components: DishComponent[] }>;
}

export type ReceiptReading = Pick<
  Receipt,
  'store' | 'purchasedOn' | 'dateDoubt' | 'currency' | 'total' | 'addsUp' | 'lines'
>;

export interface ReceiptReader {
  read(photo: Photo, today: Day, signal: AbortSignal): Promise<ReceiptReading>;
  close(): Promise<void>;
}
