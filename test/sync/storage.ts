import type { Storage } from '../../app/src/store/stored-rows';

export const ANDROID = { totalBytes: 6 * 2 ** 20, rowBytes: 2 * 2 ** 20 };

export const never = <Value>() => new Promise<Value>(() => undefined);

/** The worse of both platforms: Android's limits, and iOS's way of writing one row at a time. */
export function createDisk(rows = new Map<string, string>()) {
  const sizes = () => [...rows].map(([key, text]) => Buffer.byteLength(key) + Buffer.byteLength(text));
  const disk = {
    rows,
    roomBytes: ANDROID.totalBytes,
    peakBytes: 0,
    bytes: () => sizes().reduce((total, size) => total + size, 0),
    longestRowBytes: () => Math.max(...sizes()),

    /** The storage as one run of the app sees it. That run gets no further once `mayWrite` says no. */
    storageFor: (mayWrite: () => boolean): Storage => ({
      getAllKeys: async () => [...rows.keys()],

      async multiGet(keys) {
        if (keys.some((key) => Buffer.byteLength(rows.get(key) ?? '') > ANDROID.rowBytes)) {
          throw new Error('Row too big to fit into CursorWindow');
        }
        return keys.map((key) => [key, rows.get(key) ?? null]);
      },

      async multiSet(pairs) {
        for (const [key, text] of pairs) {
          if (!mayWrite()) return never();
          const growth = Buffer.byteLength(text) - Buffer.byteLength(rows.get(key) ?? '');
          if (growth > 0 && disk.bytes() + growth > disk.roomBytes)
            throw new Error('database or disk is full');
          rows.set(key, Buffer.from(text).toString());
          disk.peakBytes = Math.max(disk.peakBytes, disk.bytes());
        }
      },

      async multiRemove(keys) {
        for (const key of keys) {
          if (!mayWrite()) return never();
          rows.delete(key);
        }
      },
    }),
  };
  return disk;
}
