import { createLandscapeJpeg } from './createLandscapeJpeg';
import { createPdf } from './createPdf';
import { ENCRYPTED_SCANS_7Z, RECIPES_7Z } from './embeddedFiles';
import { LANDSCAPE_PALETTES } from './landscapePalettes';
import { createDocx, createXlsx } from './officeDocuments';
import { createTar, createTarGz, createZip } from './sampleArchives';
import { createMp4, createWav } from './sampleMedia';
import * as texts from './sampleTexts';

export type SampleFile = [
  path: string,
  ageInDays: number,
  content: string | Uint8Array | Promise<Uint8Array>,
];

/** Returns the JPEG that the camera saved as `IMG_<photoNumber>.jpg`. */
type PhotoSource = (photoNumber: number) => Uint8Array;

const PHOTO_NUMBERS = Array.from({ length: 24 }, (_, index) => 4807 + index);
const PHOTO_NUMBERS_MISSING_ON_SHARE = [4821, 4822, 4830];
const PHOTO_NUMBER_DIFFERENT_ON_SHARE = 4809;

/** Draws each photo once, however many files hold it. */
export function createPhotoSource(): PhotoSource {
  const palettes = Object.values(LANDSCAPE_PALETTES);
  const jpegsByNumber = new Map<number, Uint8Array>();
  return (photoNumber) => {
    const palette = palettes[(photoNumber + 3) % palettes.length] ?? LANDSCAPE_PALETTES.alpine;
    const jpeg = jpegsByNumber.get(photoNumber) ?? createLandscapeJpeg(palette, photoNumber);
    jpegsByNumber.set(photoNumber, jpeg);
    return jpeg;
  };
}

export function createInternalSamples(getPhoto: PhotoSource): SampleFile[] {
  return [
    ...PHOTO_NUMBERS.map((photoNumber) =>
      createPhotoSample('/DCIM/Camera', photoNumber, getPhoto(photoNumber)),
    ),
    ['/DCIM/Camera/VID_20270102.mp4', 7.2, createMp4(4_812_406)],
    ['/Documents/Cover letter.docx', 28.1, createDocx(texts.COVER_LETTER)],
    [
      '/Documents/Lease agreement for the second-floor apartment, with inventory and meter readings (signed copy, final).pdf',
      130.2,
      createPdf(texts.LEASE_AGREEMENT, getPhoto(4810)),
    ],
    ['/Documents/Work/Rates.xlsx', 80.1, createXlsx(texts.RATES)],
    ['/Documents/Work/Reports/Q3 report draft.docx', 1, createDocx(texts.QUARTERLY_REPORT)],
    ['/Documents/Work/Reports/Expense report.xlsx', 16.9, createXlsx(texts.EXPENSES)],
    ...createDownloadSamples(getPhoto),
    ...createArchiveSamples(getPhoto),
    ['/Movies/Screen recording.mp4', 10.1, createMp4(2_640_118)],
    ['/Music/Evening chimes.wav', 56.2, createWav([0, 4, 7, 12, 9, 7, 4, 2], 22)],
    ['/Music/Morning alarm.wav', 91.8, createWav([7, 12, 16, 12], 8)],
    ['/Pictures/Insurance/Damage report.jpg', 33.1, getPhoto(4812)],
    ['/Pictures/Wallpapers/Dunes.jpg', 62.9, getPhoto(4816)],
    ['/Pictures/Wallpapers/Night sky.jpg', 63, getPhoto(4817)],
  ];
}

export function createSdCardSamples(getPhoto: PhotoSource): SampleFile[] {
  return [
    ['/DCIM/IMG_3310.jpg', 210.1, getPhoto(4811)],
    ['/DCIM/IMG_3311.jpg', 210, getPhoto(4818)],
    ['/Music/Practice scales.wav', 145.2, createWav([0, 2, 4, 5, 7, 9, 11, 12], 10)],
  ];
}

export function createShareSamples(getPhoto: PhotoSource): SampleFile[] {
  const editedPhoto = createLandscapeJpeg(LANDSCAPE_PALETTES.dawn, PHOTO_NUMBER_DIFFERENT_ON_SHARE);
  const photoNumbers = PHOTO_NUMBERS.filter(
    (photoNumber) => !PHOTO_NUMBERS_MISSING_ON_SHARE.includes(photoNumber),
  );
  return [
    ['/Paperwork/Insurance/Home policy.pdf', 99.1, createPdf(texts.INSURANCE_POLICY, getPhoto(4826))],
    ['/Paperwork/Manuals/Dishwasher.pdf', 143, createPdf(texts.DISHWASHER_MANUAL, getPhoto(4815))],
    ['/Paperwork/Taxes/Tax return 2025.pdf', 6.1, createPdf(texts.TAX_RETURN)],
    ['/Paperwork/Lease agreement.docx', 130.2, createDocx(texts.LEASE_AGREEMENT)],
    ...photoNumbers.map((photoNumber) => {
      const jpeg = photoNumber === PHOTO_NUMBER_DIFFERENT_ON_SHARE ? editedPhoto : getPhoto(photoNumber);
      return createPhotoSample('/Photos', photoNumber, jpeg);
    }),
    ['/Photos/Scan 0012.jpg', 40.1, getPhoto(4823)],
  ];
}

/** The versions of one path come oldest first. */
export function createBucketSamples(getPhoto: PhotoSource): SampleFile[] {
  return [
    ['/Contracts/Offer.docx', 4.1, createDocx(texts.createOffer(8))],
    ['/Contracts/Offer.docx', 0.05, createDocx(texts.createOffer(20))],
    ['/Contracts/Rates.xlsx', 80.1, createXlsx(texts.RATES)],
    ['/Contracts/Terms.pdf', 61, createPdf(texts.CONTRACT_TERMS, getPhoto(4813))],
    ['/Contracts/Signed/Lease agreement.pdf', 129.9, createPdf(texts.LEASE_AGREEMENT)],
    ['/Contracts/Templates/Offer template.docx', 171.2, createDocx(texts.createOffer(1))],
    ...PHOTO_NUMBERS.slice(0, 4).map((photoNumber) =>
      createPhotoSample('/2026', photoNumber, getPhoto(photoNumber)),
    ),
  ];
}

function createPhotoSample(directoryPath: string, photoNumber: number, jpeg: Uint8Array): SampleFile {
  const ageInDays = 0.07 + (Math.max(...PHOTO_NUMBERS) - photoNumber) * 0.57;
  return [`${directoryPath}/IMG_${photoNumber}.jpg`, ageInDays, jpeg];
}

function createDownloadSamples(getPhoto: PhotoSource): SampleFile[] {
  return [
    ['/Download/.download-history', 2.1, texts.createLogText(40)],
    ['/Download/Annual report 2026.pdf', 0.02, createPdf(texts.ANNUAL_REPORT, getPhoto(4829))],
    ['/Download/Household budget.xlsx', 1, createXlsx(texts.HOUSEHOLD_BUDGET)],
    createPhotoSample('/Download', 4821, getPhoto(4821)),
    createPhotoSample('/Download', 4822, getPhoto(4822)),
    ['/Download/Packing list.txt', 22.1, texts.PACKING_LIST],
    ['/Download/Tram 28.mp4', 13.9, createMp4(3_377_920)],
    ['/Download/Venue offer.docx', 25.2, createDocx(texts.createOffer(2))],
    ['/Download/Voice memo.wav', 20.1, createWav([4, 2, 0, 2, 4, 7], 24)],
    ['/Download/Logs/bugreport-0412.txt', 7.1, texts.createLogText(4000)],
    ['/Download/Logs/wifi.log', 9.3, texts.createLogText(600)],
    ['/Download/Receipts/Bookshop.pdf', 3.1, createPdf(texts.createReceipt('City guide', '18.90'))],
    [
      '/Download/Receipts/Hotel.pdf',
      11.9,
      createPdf(texts.createReceipt('Five nights', '545.00'), getPhoto(4814)),
    ],
    [
      '/Download/Receipts/Train.pdf',
      17.2,
      createPdf(texts.createReceipt('Return ticket', '64.80'), getPhoto(4820)),
    ],
  ];
}

function createArchiveSamples(getPhoto: PhotoSource): SampleFile[] {
  const tripEntries = {
    'Packing list.txt': texts.PACKING_LIST,
    'Photos/IMG_4807.jpg': getPhoto(4807),
    'Photos/IMG_4808.jpg': getPhoto(4808),
    'Tram 28.mp4': createMp4(1_204_332),
  };
  const unsafeEntries = {
    'README.txt': 'Link fonts.css from your page.\n',
    'fonts.css': 'body { font-family: system-ui, sans-serif; }\n',
    'specimen.jpg': getPhoto(4819),
    '../../evil.txt': 'This entry must never be extracted.\n',
  };
  const websiteEntries = {
    'index.html': '<!doctype html><title>Trail notes</title><img src="images/header.jpg" alt="Hills">\n',
    'images/header.jpg': getPhoto(4826),
  };
  return [
    ['/Download/Lisbon trip.zip', 12.1, createZip(tripEntries)],
    ['/Download/fonts.zip', 30.9, createZip(unsafeEntries)],
    ['/Download/recipes.7z', 45.2, RECIPES_7Z],
    ['/Download/scans.7z', 26.1, ENCRYPTED_SCANS_7Z],
    [
      '/Download/wallpapers.tar',
      63.1,
      createTar({ 'Dunes.jpg': getPhoto(4816), 'Night sky.jpg': getPhoto(4817) }),
    ],
    ['/Download/website-backup.tar.gz', 38, createTarGz(websiteEntries)],
  ];
}
