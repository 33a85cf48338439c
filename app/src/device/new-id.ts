/** Hermes has no `crypto.randomUUID`. */
export const newId = (): string => globalThis.expo.uuidv4();
