import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NfcError } from 'react-native-nfc-manager';
import { fill, launchSignedIn, settle, tap } from './holder';
import { nfc } from './phone';
import { ACCOUNT, BLUE_BAND } from './samples';
import { refusal, type ScriptedServer, scriptServer } from './scripted-server';

const DETAILS = { Name: 'Blue band', 'Daily limit': '20', PIN: '0123', 'PIN again': '0123' };

let server: ScriptedServer;

async function openAddTag(): Promise<void> {
  server = scriptServer();
  server.routes['GET /account'] = () => ({ data: { ...ACCOUNT, tags: [] } });
  await launchSignedIn();
  await tap('Add tag');
}

const waitForever = () => nfc.requestTechnology.mockReturnValueOnce(new Promise(() => undefined));

test('a scanned tag is linked by its UID, and the last scan wins', async () => {
  await openAddTag();
  nfc.getTag.mockResolvedValueOnce({ id: '04FFFFFFFFFFFF', ndefMessage: [] });
  await tap('Scan with NFC');
  await tap('Scan again');
  await fill(DETAILS);
  server.routes['POST /tags'] = () => ({ status: 201, data: BLUE_BAND });
  server.routes['GET /account'] = () => ({ data: ACCOUNT });
  await tap('Link tag');

  expect(server.bodies('POST /tags')).toEqual([
    { tagUid: '04A23B1C558001', name: 'Blue band', dailyLimitCents: 2_000, pin: '0123' },
  ]);
  expect(nfc.requestTechnology).toHaveBeenCalledWith(
    'NfcA',
    expect.objectContaining({ isReaderModeEnabled: true }),
  );
  expect(nfc.cancelTechnologyRequest).toHaveBeenCalledTimes(2);
  expect(screen.getByText('Temporarily block')).toBeOnTheScreen();
});

test('a refused scan is explained, and the code can be typed instead', async () => {
  await openAddTag();
  await tap('Scan with NFC');
  await fill(DETAILS);
  server.routes['POST /tags'] = () => refusal('unknown_code');
  await tap('Link tag');
  expect(screen.getByText(/^Unknown code/)).toBeOnTheScreen();

  await tap('Type the code instead');
  await fill({ 'Tag code': 'k7m2-p9qx-4t6w-8y3z' });
  await tap('Link tag');
  expect(server.bodies('POST /tags')[1]).toEqual({
    code: BLUE_BAND.code,
    name: 'Blue band',
    dailyLimitCents: 2_000,
    pin: '0123',
  });
});

test('a phone without NFC offers only the code', async () => {
  nfc.isSupported.mockResolvedValue(false);
  await openAddTag();

  expect(screen.queryByText('Scan with NFC')).toBeNull();
  expect(screen.getByLabelText('Tag code')).toBeOnTheScreen();
});

test('NFC that is switched off is explained, with Android’s settings at hand', async () => {
  nfc.isEnabled.mockResolvedValue(false);
  await openAddTag();
  await tap('Scan with NFC');

  expect(screen.getByText('NFC is switched off')).toBeOnTheScreen();
  expect(nfc.requestTechnology).not.toHaveBeenCalled();
  if (Platform.OS === 'android') await tap('Open NFC settings');
  expect(nfc.goToNfcSetting).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test.each([
  [new NfcError.UserCancel(), 'Scan the tag'],
  [new NfcError.Timeout(), 'No tag was found'],
  [new NfcError.TagConnectionLost(), 'The tag could not be read'],
])('a scan that ends in error %# frees the radio and shows its own words', async (error, words) => {
  nfc.requestTechnology.mockRejectedValueOnce(error);
  await openAddTag();
  await tap('Scan with NFC');

  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(nfc.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
});

test('another phone’s random UID is not taken for a tag', async () => {
  nfc.getTag.mockResolvedValue({ id: '08A1B2C3', ndefMessage: [] });
  await openAddTag();
  await tap('Scan with NFC');

  expect(screen.getByText('That is not a payment tag')).toBeOnTheScreen();
});

test('a scan gives up by itself', async () => {
  waitForever();
  await openAddTag();
  await tap('Scan with NFC');
  await settle(30_000);

  expect(screen.getByText('No tag was found')).toBeOnTheScreen();
  expect(nfc.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
});

test('a new scan waits until the stopped one has let go of the radio', async () => {
  waitForever();
  nfc.cancelTechnologyRequest.mockImplementationOnce(() => new Promise((done) => setTimeout(done, 1_000)));
  await openAddTag();
  await tap('Scan with NFC');
  await tap('Stop scanning');
  await tap('Scan with NFC');
  expect(nfc.requestTechnology).toHaveBeenCalledTimes(1);

  await settle(1_000);
  expect(screen.getByText('Tag scanned')).toBeOnTheScreen();
});

test('leaving the screen stops a scan', async () => {
  waitForever();
  await openAddTag();
  await tap('Scan with NFC');
  await tap('Back');

  expect(nfc.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
});
