export const LIMITS = {
  photoBytes: 15 * 1024 * 1024,
  photoPixels: 60_000_000,
  jsonBytes: 256 * 1024,
  nameLength: 300,
  quantity: 100_000,
  priceEur: 10_000,
  servings: 12,
  termsPerList: 100,
  ingredientsPerRequest: 100,
  receiptLines: 300,
  activeItems: 5000,
  savedRecipes: 5000,
  shoppingItems: 1000,
  pageSize: 200,
  generationsPerHour: 120,
  receiptsPerDay: 30,
  photoAttemptsPerHour: 60,
  codesPerHourPerAddress: 5,
  codesPerHourPerIp: 60,
  triesPerCode: 5,
  codeMinutes: 10,
} as const;

export const APP_TIMEOUT_MS = 30_000;
/** Ends first, so that the app hears why the server gave up. */
export const SERVER_DEADLINE_MS = 27_000;
