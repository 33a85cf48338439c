import { counted, shortened } from './formats';

export const cameraWords = {
  hints: {
    fridge: 'Open the door wide and get the shelves in view.',
    receipt: 'Lay the receipt flat, with every line in view.',
    dish: 'Shoot the whole plate from above.',
  },
  reading: {
    fridge: 'Looking through your fridge…',
    receipt: 'Reading your receipt…',
    dish: 'Weighing up your plate…',
  },
  shutter: 'Take photo',
  gallery: 'Choose from gallery',
  byHand: 'Add by hand',
  newPhoto: 'Take another photo',
  tryAgain: 'Try again',
  noPhoto: "Couldn't get that photo. Please try again.",
  left: (count: number | null) =>
    count === null ? 'Unlimited scans' : `${counted(count, 'scan')} left today`,
  usedUp: "You've used today's scans",
  upgradeDetail: 'Pro has 5 fridge scans a day and unlimited dish scans.',
  returnAtMidnight: 'They return at midnight.',
  cameraOff: 'The camera is off',
  cameraOffDetail:
    'Zestover needs it only to take this photo. Allow it in settings, or choose a photo from your gallery.',
  cameraBroken: "The camera didn't start",
  cameraBrokenDetail: 'Choose a photo from your gallery instead.',
  noModel: "This server can't read food photos",
  noModelDetail: 'It has no vision model set up. Scanning receipts and picking by hand work as usual.',
};

export const detectionWords = {
  title: 'What we found',
  removed: (name: string) => `${shortened(name)} removed`,
  found: (count: number) => counted(count, 'ingredient'),
  hint: 'Tap a food to remove it, or its amount to change it.',
  add: 'Add a food',
  inFridge: 'In fridge',
  changeAmount: (name: string, amount: string) => `${amount} of ${name}, change`,
  cook: 'Cook',
};

export const reviewWords = {
  unfinished: { fridge: 'A fridge scan is waiting for you', receipt: 'A receipt is waiting for you' },
  resume: 'Continue',
  discard: 'Discard',
  discarded: 'Scan discarded',
};

export const receiptWords = {
  title: 'Check your receipt',
  unknownStore: 'Your shop',
  datesAreEstimates: 'Use-by dates are estimates. Tap one to correct it.',
  boughtOn: 'Bought on',
  checkDate: 'Is the date right?',
  doubts: {
    old: 'This receipt is over two weeks old. Expiry dates count from the day you bought the food.',
    ambiguous: 'The day and the month could be read either way round. Expiry dates count from this day.',
  },
  boughtToday: 'I bought this today',
  dateIsRight: 'It is right',
  doesNotAddUp: "The lines don't add up to the total",
  doesNotAddUpDetail: 'We may have missed or misread one. Compare them with the paper.',
  addedBefore: 'You have added this receipt before',
  addedBeforeDetail: 'Adding it again puts its food in your fridge twice.',
  editLine: 'Edit product',
  useBy: (day: string) => `Use by ${day}`,
  pastDate: (day: string) => `Past date: ${day}`,
  addTicked: 'Add ticked to fridge',
  ticked: (ticked: number, all: number) => `${ticked} of ${all} ticked`,
};

export const dishWords = {
  title: 'Dish scan',
  history: 'Dish history',
  historyDetail: 'Scores of the plates you scanned',
  earlier: 'History',
  seeAll: 'See all',
  outOf: '/ 100',
  nutriScore: 'Nutri-Score',
  graded: (letter: string) => `Nutri-Score ${letter}`,
  tip: 'One tip',
  plate: 'On the plate',
  plateHint: 'Tap a food to correct its portion.',
  portion: 'Portion (g)',
  notOnPlate: 'Not on the plate',
  notice: 'This result is indicative only and is not medical advice.',
  empty: 'Photograph a plate to see its score, calories and one tip.',
  remove: 'Delete this scan',
  removeQuestion: {
    title: 'Delete this scan?',
    message: 'Its photo and its result are removed for good.',
    confirm: 'Delete',
  },
};
