/** Why the server cannot start, in a sentence that says what to do about it. */
export class StartFailure extends Error {}
