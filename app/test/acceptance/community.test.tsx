import { screen, waitFor } from '@testing-library/react-native';
import {
  backdateStoredReport,
  createNeighbor,
  installOnEmulators,
  WORKER_POSITION,
} from '../support/emulators';
import { getTimestampHoursAgo } from '../support/factories';
import {
  findPin,
  flagOpenReport,
  listPinLabels,
  openTab,
  pressButton,
  pressPin,
  submitReport,
} from '../support/userActions';

const ROTTEN_PIN_LABEL = 'Rotten, unpleasant smell';
const NORTH = { lat: WORKER_POSITION.lat + 0.03 };
const SOUTH = { lat: WORKER_POSITION.lat - 0.03 };

async function flagFromNewPhone() {
  const phone = await installOnEmulators();
  await pressPin(ROTTEN_PIN_LABEL);
  await flagOpenReport();
  await screen.findByText('You flagged this report.');
  return phone;
}

describe('acceptance check 6: a report that 3 devices flag', () => {
  let ownerPhone;
  let flaggerPhone;

  beforeEach(async () => {
    ownerPhone = await installOnEmulators();
    await submitReport('Rotten');
    await flagFromNewPhone();
    await flagFromNewPhone();
    flaggerPhone = await flagFromNewPhone();
  });

  test('is hidden after a reload', async () => {
    await flaggerPhone.relaunch();

    await screen.findByText('No reports shared in the past 7 days');
    expect(listPinLabels()).toEqual([]);
  });

  test('reads "Hidden after flags" for its owner', async () => {
    await ownerPhone.relaunch();
    await openTab('My reports');

    expect(await screen.findByText('Hidden after flags')).toBeOnTheScreen();
  });
});

test('acceptance check 7: hiding a contributor hides all their reports on that device only', async () => {
  const submitAsHiddenNeighbor = await createNeighbor();
  const submitAsOtherNeighbor = await createNeighbor();
  await submitAsHiddenNeighbor({ smellType: 'rotten' });
  await submitAsHiddenNeighbor({ smellType: 'smoke', ...NORTH });
  await submitAsOtherNeighbor({ smellType: 'fuel', ...SOUTH });
  await installOnEmulators();

  await pressPin(ROTTEN_PIN_LABEL);
  await pressButton('Hide this contributor');

  await waitFor(() => expect(listPinLabels()).toEqual(['Fuel, unpleasant smell']));
  await installOnEmulators();
  await waitFor(() => expect(listPinLabels()).toHaveLength(3));
});

test('acceptance check 8: a report observed 8 days ago is not shown', async () => {
  const submitAsNeighbor = await createNeighbor();
  const oldReport = await submitAsNeighbor({ smellType: 'smoke', ...NORTH });
  await backdateStoredReport(oldReport.id, getTimestampHoursAgo(8 * 24));
  await submitAsNeighbor({ smellType: 'rotten' });

  await installOnEmulators();

  await findPin(ROTTEN_PIN_LABEL);
  expect(listPinLabels()).toEqual([ROTTEN_PIN_LABEL]);
});
