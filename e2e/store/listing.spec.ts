// Writes the store listings' pictures into fastlane/.
import { test, type Page } from '@playwright/test';

import { LANGUAGES, type Language } from '@/constants/languages';

import { createAppDriver, type AppDriver, type OpenOptions } from '../support/app-driver';
import { SUBSCRIBER } from '../support/plus';
import { getDeviceLocale } from '../support/screenshot-variants';

const SETTLE_MS = 2000;

const PLAY_LOCALES: Record<Language, string> = {
  en: 'en-US',
  ko: 'ko-KR',
  ja: 'ja-JP',
  'zh-Hans': 'zh-CN',
  es: 'es-ES',
  'pt-BR': 'pt-BR',
  de: 'de-DE',
  fr: 'fr-FR',
  id: 'id',
  ar: 'ar',
};

interface Listing {
  directory: string;
  language: Language;
  viewport: { width: number; height: number };
  deviceScaleFactor: number;
  fakes: OpenOptions['fakes'];
}

const LISTINGS: Listing[] = [
  // Google Play allows an aspect ratio of at most 2:1.
  ...LANGUAGES.map((language) => ({
    directory: `fastlane/metadata/android/${PLAY_LOCALES[language]}/images/phoneScreenshots`,
    language,
    viewport: { width: 420, height: 840 },
    deviceScaleFactor: 2,
    fakes: SUBSCRIBER,
  })),
  // The App Store shows the primary language's 1290 x 2796 pictures in every language.
  {
    directory: 'fastlane/screenshots/en-US',
    language: 'en',
    viewport: { width: 430, height: 932 },
    deviceScaleFactor: 3,
    fakes: { ...SUBSCRIBER, wallpaperScript: 'still' },
  },
];

interface Picture {
  name: string;
  options: OpenOptions;
  testId: string;
}

const PICTURES: Picture[] = [
  { name: '1-today', options: { places: ['Seoul', 'Tokyo'] }, testId: 'umbrella-headline' },
  {
    name: '2-rain',
    options: {
      places: ['Osaka'],
      time: '08:10',
      records: { wallpaper: { storySceneId: 'rice-terraces' } },
    },
    testId: 'umbrella-headline',
  },
  {
    name: '3-wallpaper',
    options: {
      places: ['Lisbon'],
      time: '20:05',
      path: '/wallpaper',
      records: { wallpaper: { style: 'realistic' } },
    },
    testId: 'scene-option-fjord',
  },
  {
    name: '4-snow',
    options: {
      places: ['Sapporo'],
      date: '2026-12-10',
      time: '15:40',
      settings: { theme: 'dark' },
      records: { wallpaper: { storySceneId: 'forest-cabin' } },
    },
    testId: 'umbrella-headline',
  },
  {
    name: '5-forecast',
    options: { places: ['Seoul'], time: '11:10', path: '/forecast' },
    testId: 'hour-row',
  },
];

async function openPicture(
  app: AppDriver,
  page: Page,
  picture: Picture,
  listing: Listing,
): Promise<void> {
  const { options, testId } = picture;
  const records = { notifications: { isOfferAnswered: true }, ...options.records };
  await app.open({ ...options, records, fakes: listing.fakes });
  await page.getByTestId(testId).first().waitFor();
  await page.waitForTimeout(SETTLE_MS);
}

for (const listing of LISTINGS) {
  const { directory, language, viewport, deviceScaleFactor } = listing;
  test.describe(directory, () => {
    test.use({ viewport, deviceScaleFactor, locale: getDeviceLocale(language) });

    for (const picture of PICTURES) {
      test(picture.name, async ({ page }) => {
        const app = createAppDriver(page, language);
        await openPicture(app, page, picture, listing);
        await page.screenshot({ path: `${directory}/${picture.name}.jpg`, quality: 85 });
        app.expectNoErrors();
      });
    }
  });
}
