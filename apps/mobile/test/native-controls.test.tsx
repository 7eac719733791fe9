import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchSignedIn, settle, tap } from './holder';
import { setAirplaneMode } from './phone';
import { ACCOUNT, BLUE_BAND } from './samples';
import { type ScriptedServer, scriptServer } from './scripted-server';

let server: ScriptedServer;
beforeEach(() => void (server = scriptServer()));

test('airplane mode shows the banner and refuses a block', async () => {
  await launchSignedIn();
  await tap(/^Blue band, Active/);
  server.routes['GET /account'] = () => Promise.reject(new Error('Network Error'));
  await act(async () => setAirplaneMode(true));
  await tap('Temporarily block');

  expect(screen.getByText(/^Offline, showing data from \d\d:\d\d$/)).toBeOnTheScreen();
  expect(screen.getByText('Connect to block this tag')).toBeOnTheScreen();
  expect(server.sent(`POST /tags/${BLUE_BAND.id}/status`)).toEqual([]);
});

test('a phone that wrongly reports no network is believed only until the server answers', async () => {
  await launchSignedIn();
  await act(async () => setAirplaneMode(true));
  await settle();

  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('the system’s date picker sets the day that was tapped', async () => {
  await launchSignedIn();
  await tap('History');
  await tap('Dates filter: all');
  await tap('From, Any date');
  fireEvent(
    screen.UNSAFE_getByType('DateTimePicker' as any),
    'valueChange',
    {},
    new Date(2030, 2, 4, 23, 30),
  );
  await settle();
  await tap('Show these dates');

  expect(server.sent('GET /transactions').at(-1)?.params).toMatchObject({
    from: '2030-03-04',
    to: undefined,
  });
});

test('a vendor’s switch follows the server’s answer', async () => {
  const blocked = { ...BLUE_BAND, blockedVendorIds: ['vendor-1'] };
  server.routes['GET /vendors'] = () => ({
    data: { items: [{ id: 'vendor-1', name: 'Canteen A', category: 'Food' }] },
  });
  server.routes[`PUT /tags/${BLUE_BAND.id}/blocks/vendor-1`] = () => ({ data: blocked });
  await launchSignedIn();
  await tap(/^Blue band, Active/);
  await tap('Vendor blocks');
  server.routes['GET /account'] = () => ({ data: { ...ACCOUNT, tags: [blocked] } });
  fireEvent.press(await screen.findByRole('switch', { name: 'Block Canteen A', checked: false }));
  await settle();

  expect(screen.getByRole('switch', { name: 'Block Canteen A' })).toBeChecked();
});
