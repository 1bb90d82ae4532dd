import { fireEvent, screen } from '@testing-library/react-native';
import { failWithNetworkError, hangForever } from '../support/FakeBackend';
import { installOnFakeBackend } from '../support/installOnFakeBackend';
import { setNetworkConnected } from '../support/systemState';
import { advanceTime, searchPlace, typeSearch } from '../support/userActions';

function echoAsCity({ query }) {
  return {
    places: [{ id: query, label: query, kind: 'city', lat: 40.4406, lon: -79.9959 }],
    addressSearchUnavailable: false,
  };
}

function installWithGeocoder(geocode = echoAsCity) {
  return installOnFakeBackend({ position: null, geocode });
}

test.each([
  ['Pi', []],
  [' Pi ', []],
  ['Pit', [{ query: 'Pit' }]],
])('the text "%s" sends the requests %j', async (text, expectedRequests) => {
  const { backend } = await installWithGeocoder();

  await typeSearch(text);
  await advanceTime(1000);

  expect(backend.listRequests('geocode')).toEqual(expectedRequests);
});

test('a late response does not replace a newer one', async () => {
  const delaysMs = { Port: 3000, Portland: 0 };
  await installWithGeocoder(
    (request) =>
      new Promise((resolve) => setTimeout(resolve, delaysMs[request.query], echoAsCity(request))),
  );
  await typeSearch('Port');
  await advanceTime(200);

  fireEvent.changeText(screen.getByRole('searchbox'), 'Portland');
  await screen.findByText('Portland');
  await advanceTime(5000);

  expect(screen.getAllByRole('button', { name: /, City$/ })).toEqual([
    screen.getByLabelText('Portland, City'),
  ]);
});

test('the ZIP of an address is suggested while the address lookup is pending', async () => {
  await installWithGeocoder((request) =>
    request.query === '80216' ? echoAsCity(request) : hangForever(),
  );

  await typeSearch('4600 Humboldt St, Denver, CO 80216');

  expect(await screen.findByText('80216', {}, { timeout: 400 })).toBeOnTheScreen();
});

test('the search key selects the best match once it arrives', async () => {
  await installWithGeocoder();
  await typeSearch('Pittsburgh');

  fireEvent(screen.getByRole('searchbox'), 'submitEditing');

  expect(await screen.findByLabelText('Search. Showing Pittsburgh')).toBeOnTheScreen();
});

test.each([
  [
    'no match',
    () => ({ places: [], addressSearchUnavailable: false }),
    'Coverage is limited to the United States.',
  ],
  [
    'a Census failure',
    () => ({ places: [], addressSearchUnavailable: true }),
    /address search is unavailable/,
  ],
  ['a network error', failWithNetworkError, /Search isn’t responding/],
])('explains %s', async (_description, geocode, expectedMessage) => {
  await installWithGeocoder(geocode);

  await typeSearch('Paris, France');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('the map opens a place after it measured a height of 0 while hidden', async () => {
  await installWithGeocoder();
  fireEvent(screen.getByText('Where do you smell it?'), 'layout', {
    nativeEvent: { layout: { height: 0 } },
  });

  await searchPlace('Pittsburgh', 'Pittsburgh, City');

  expect(await screen.findByText(/^No reports shared/)).toBeOnTheScreen();
});

test('says why there are no suggestions offline', async () => {
  await installWithGeocoder();
  await setNetworkConnected(false);

  await typeSearch('Denver');

  expect(screen.getByText(/offline, so there are no suggestions/)).toBeOnTheScreen();
});

test('a recent search works offline after a restart', async () => {
  const { phone } = await installWithGeocoder();
  await searchPlace('Pittsburgh', 'Pittsburgh, City');
  await searchPlace('Houston', 'Houston, City');
  await setNetworkConnected(false);
  await phone.relaunch();

  await searchPlace('', 'Pittsburgh, City');

  expect(await screen.findByLabelText('Search. Showing Pittsburgh')).toBeOnTheScreen();
});
