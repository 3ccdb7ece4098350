export interface DocumentText {
  title: string;
  lines: string[];
}

export type TableRow = (string | number)[];

export const ANNUAL_REPORT: DocumentText = {
  title: 'Annual report 2026',
  lines: [
    'The trail association kept 214 km of paths open this year.',
    'Volunteers rebuilt three footbridges and replaced 86 signposts.',
    'Membership grew by 12%, and the year closed with a small surplus.',
  ],
};

export const QUARTERLY_REPORT: DocumentText = {
  title: 'Q3 report (draft)',
  lines: ['Orders rose 8% on the second quarter.', 'Delivery times fell from four days to three.'],
};

export const COVER_LETTER: DocumentText = {
  title: 'Cover letter',
  lines: ['To the hiring team,', 'I am applying for the post of site planner. My portfolio is attached.'],
};

export const LEASE_AGREEMENT: DocumentText = {
  title: 'Lease agreement',
  lines: ['The lease runs for twelve months from 1 September.', 'Rent is due on the first working day.'],
};

export const INSURANCE_POLICY: DocumentText = {
  title: 'Home insurance policy',
  lines: ['Covers fire, water and storm damage.', 'Excess: EUR 250 per claim.'],
};

export const DISHWASHER_MANUAL: DocumentText = {
  title: 'Dishwasher manual',
  lines: ['Rinse the filter once a month.', 'Refill the salt when the amber light is on.'],
};

export const TAX_RETURN: DocumentText = {
  title: 'Tax return 2025',
  lines: ['Filed online.', 'Refund due: EUR 312.40'],
};

export const CONTRACT_TERMS: DocumentText = {
  title: 'Terms of business',
  lines: ['Invoices are payable within 30 days.', 'Either party may give one month of notice.'],
};

export const HOUSEHOLD_BUDGET: TableRow[] = [
  ['Category', 'Planned', 'Spent'],
  ['Rent', 980, 980],
  ['Groceries', 420, 447.3],
  ['Transport', 90, 72.5],
  ['Savings', 300, 300],
];

export const EXPENSES: TableRow[] = [
  ['Expense', 'Amount'],
  ['Train tickets', 64.8],
  ['Hotel, two nights', 238],
];

export const RATES: TableRow[] = [
  ['Service', 'Day rate'],
  ['Site survey', 540],
  ['Planting plan', 480],
];

export const PACKING_LIST = `Packing list: Lisbon, five nights

Documents
[x] Passport
[x] Boarding passes, saved offline
[x] Apartment address and door code
[ ] Travel insurance card

Clothes
[x] Walking shoes with a good grip (the pavements are steep and polished)
[x] Light rain jacket
[x] Two jumpers, since the evenings are cool by the river
[ ] Five shirts
[ ] Something smart for the concert
[ ] Sunglasses

Electronics
[x] Phone and charger
[x] Camera, spare battery and an empty memory card
[ ] Headphones
[ ] Power bank, in the cabin bag

Wash bag
[x] Toothbrush and toothpaste
[ ] Sun cream
[ ] Plasters

For the day bag
[ ] Water bottle, empty until after security
[ ] Coins for the tram and the lockers
[ ] Notebook and pencil
[ ] Folding bag for the market

Before leaving
[ ] Back up the camera folder to the NAS
[ ] Download the offline map
[ ] Water the plants
[ ] Take out the bins
[ ] Turn the heating down to 15 degrees
[ ] Leave the spare key next door
`;

export function createOffer(dayCount: number): DocumentText {
  return {
    title: 'Offer',
    lines: [`Site survey: ${dayCount} days at EUR 540.`, `Total: EUR ${dayCount * 540}`],
  };
}

export function createReceipt(purchase: string, total: string): DocumentText {
  return { title: 'Receipt', lines: [purchase, `Total: EUR ${total}`, 'Paid by card. Thank you.'] };
}

export function createLogText(lineCount: number): string {
  return Array.from(
    { length: lineCount },
    (_, index) => `${(index * 1.37).toFixed(3).padStart(10)} I/wifi: signal=-${48 + (index % 23)} dBm\n`,
  ).join('');
}
