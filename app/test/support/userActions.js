import { act, configure, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { TAB_ROLE } from '@/components/ui/tabRole';

configure({ asyncUtilTimeout: 20_000 });

export async function pressElement(element) {
  await act(async () => fireEvent.press(element));
}

export async function pressControl(role, name) {
  await pressElement(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl(TAB_ROLE, name);
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** react-native-maps mounts markers only after the native map reports that it is ready. */
export async function waitForMap(testID = 'area-map') {
  fireEvent(await screen.findByTestId(testID), 'mapReady', { nativeEvent: {} });
}

export function moveMap({ lat, lon }, zoom = 12) {
  const longitudeDelta = (360 * Dimensions.get('window').width) / (256 * 2 ** zoom);
  const region = { latitude: lat, longitude: lon, latitudeDelta: 0.001, longitudeDelta };
  fireEvent(screen.getByTestId('area-map'), 'regionChangeComplete', { nativeEvent: { region } });
}

export function longPressMap({ lat, lon }, testID = 'area-map') {
  fireEvent(screen.getByTestId(testID), 'longPress', {
    nativeEvent: { coordinate: { latitude: lat, longitude: lon } },
  });
}

export function listPins(testID = 'area-map') {
  return within(screen.getByTestId(testID))
    .queryAllByRole('button')
    .map(({ props }) => ({
      label: props.accessibilityLabel,
      lat: props.coordinate.latitude,
      lon: props.coordinate.longitude,
    }));
}

export function listPinLabels(testID) {
  return listPins(testID).map(({ label }) => label);
}

export function findPin(label) {
  return waitFor(() => within(screen.getByTestId('area-map')).getByLabelText(label));
}

export async function pressPin(label) {
  await pressElement(await findPin(label));
}

export async function typeSearch(query) {
  await pressButton(/^Search/);
  fireEvent.changeText(await screen.findByRole('searchbox'), query);
}

export async function searchPlace(query, suggestionName) {
  await typeSearch(query);
  await pressButton(suggestionName);
}

export async function openReportForm(smellLabel) {
  await pressButton('Report a smell');
  await pressControl('radio', smellLabel);
}

export async function typeNote(note) {
  await pressButton(/^Add a private note/);
  fireEvent.changeText(screen.getByLabelText('Private note'), note);
}

/** Submits the open form and waits for the map. */
export async function submitForm() {
  await pressButton('Submit report');
  await screen.findByTestId('area-map');
}

export async function submitReport(smellLabel, note) {
  await openReportForm(smellLabel);
  if (note) await typeNote(note);
  await submitForm();
}

export async function removeInMyReports(smellLabel) {
  await openTab('My reports');
  await pressButton(`Remove ${smellLabel} report`);
  await pressButton('Remove report');
}

export async function flagOpenReport() {
  await pressButton('Flag');
  await pressControl('radio', 'It’s spam');
  await pressButton('Flag this report');
}

export async function openResetSheet() {
  await openTab('Settings');
  await pressButton(/^Reset token/);
}
