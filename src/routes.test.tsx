import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/hooks/use-services';
import { CURRENT_LOCATION_ID } from '@/services/places/place';
import { placesRepo } from '@/services/places/places.repo';
import { hideToast } from '@/stores/toast-store';
import { buildForecastBody, stubApi } from '@/test/api-stub';
import { buildForecast, getTestInstant } from '@/test/forecast-builder';
import { buildPlace } from '@/test/place-builder';
import { seedPlace, seedSettings } from '@/test/record-seeds';

import { useDevStore } from '../dev/dev-store';
import { fakeServices } from '../dev/fake-services';

// Only Metro resolves the scene images and compiles the colour tokens.
jest.mock('@/hooks/use-color', () => ({ useColor: () => 'black' }));
jest.mock('@/services/scene/scene-images', () => ({ getSceneImage: () => 1 }));
// The fakes subscribe to the clock on import, and its real timer would keep Jest running.
jest.mock('@/device/clock', () => ({
  deviceClock: { getNow: () => Date.now(), subscribe: () => () => undefined },
}));
// Reanimated's mock returns a new ref on each render; the real hook keeps one.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useAnimatedRef: () => jest.requireActual('react').useRef(null),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));

const RAINY_AFTERNOON = { hours: { '14-17': { precipitationProbability: 70, weatherCode: 61 } } };
const SEARCH_RESULT = { ...buildPlace(), id: 2761369, country: 'Austria', timezone: null };

function ServicesProvider({ children }: { children: ReactNode }) {
  return <ServicesContext value={fakeServices}>{children}</ServicesContext>;
}

function launchApp() {
  return renderRouter('./app', { wrapper: ServicesProvider });
}

async function launchWithPlaces(...ids: string[]) {
  await seedSettings();
  for (const id of ids) await seedPlace(buildPlace({ id, localName: id }), RAINY_AFTERNOON);
  return launchApp();
}

async function press(testID: string) {
  await fireEvent.press(await screen.findByTestId(testID));
}

/** Presses twice before the first press has rendered anything. */
async function pressTwice(testID: string) {
  const element = await screen.findByTestId(testID);
  await act(() => {
    element.props.onClick({ nativeEvent: {} });
    element.props.onClick({ nativeEvent: {} });
  });
}

async function runRowAction(placeName: string, actionName: string) {
  const row = await screen.findByRole('button', { name: new RegExp(`^${placeName}`) });
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: getTestInstant('09:00') });
  await AsyncStorage.clear();
  useDevStore.setState(useDevStore.getInitialState());
  hideToast();
  stubApi(({ url }) => ({
    data:
      url === '/v1/places'
        ? { results: [SEARCH_RESULT] }
        : buildForecastBody(buildForecast(RAINY_AFTERNOON)),
  }));
});

test('a first launch leads through onboarding to the verdict', async () => {
  await launchApp();

  await press('onboarding-continue');
  await press('onboarding-search');
  await fireEvent.changeText(await screen.findByTestId('search-input'), 'Wien');
  await press('search-result');

  expect(await screen.findByText('Take an umbrella')).toBeOnTheScreen();
});

test.each([
  ['forecast', '48 hours'],
  ['places', '1 of 20'],
  ['wallpaper', 'Realistic'],
  ['settings', 'Temperature'],
])('the %s tab renders', async (tab, text) => {
  await launchWithPlaces('Vienna');

  await press(`tab-${tab}`);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('the advice card opens its explanation', async () => {
  await launchWithPlaces('Vienna');

  await press('advice-card');

  expect(await screen.findByText('The hour that decided it')).toBeOnTheScreen();
});

test('a double tap on "+" opens Search once', async () => {
  const app = await launchWithPlaces('Vienna');

  await pressTwice('today-add-place');
  await press('back');

  expect(app.getPathname()).toBe('/today');
});

test('a double tap on a search result returns to Places', async () => {
  const app = await launchWithPlaces('Graz');
  await press('tab-places');
  await press('places-add');
  await fireEvent.changeText(await screen.findByTestId('search-input'), 'Wien');

  await pressTwice('search-result');

  expect(await screen.findByText('2 of 20')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/places');
});

test('a screen reader action reorders the places', async () => {
  await launchWithPlaces('Vienna', 'Graz');
  await press('tab-places');

  await runRowAction('Graz', 'moveUp');

  expect((await placesRepo.read()).places).toMatchObject([{ id: 'Graz' }, { id: 'Vienna' }]);
});

test('Undo keeps the selection on another place', async () => {
  await launchWithPlaces('Vienna', 'Graz');
  await press('tab-places');
  await runRowAction('Vienna', 'delete');

  await press('toast-action');

  expect(await placesRepo.read()).toMatchObject({
    places: [{ id: 'Vienna' }, { id: 'Graz' }],
    selectedPlaceId: 'Graz',
  });
});

test('Places says when the location permission has been revoked', async () => {
  useDevStore.setState({ locationScript: 'blocked' });
  await launchWithPlaces(CURRENT_LOCATION_ID);

  await press('tab-places');

  expect(await screen.findByText('Location access is off')).toBeOnTheScreen();
});
