import AsyncStorage from '@react-native-async-storage/async-storage';
import { Camera } from 'expo-camera';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import * as Print from 'expo-print';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import * as Sharing from 'expo-sharing';
import { useConnection } from '@/services/connection';
import { nala, openCounter, see, tap } from './counter';

afterEach(() => jest.clearAllMocks());

test('Done and Charge make one stamp, and are stored while the server is out of reach', async () => {
  const writes = await openCounter();
  await tap('Today', nala.name, 'Done', 'Charge £36.00');
  await see('Purchase saved', '7 of 10', 'Pending sync');
  expect(writes[0]).toMatchObject({ url: '/api/bookings/visit', status: 'done', follows: 'visit' });
  expect(
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('wagtill.queue.shop.')),
  ).toHaveLength(2);
});

test('a purchase takes two taps', async () => {
  const writes = await openCounter();
  await tap('Purchase');
  await tap('Zoë Martin', 'Bath');
  await see('£40.00, member 10% off', '£36.00');
  expect(writes[0]).toMatchObject({ url: '/api/purchases', serviceId: 'bath', chargedCents: 3600 });
});

test('"Pending sync" stays until the server has the sale, however soon the line is back', async () => {
  await openCounter();
  await tap('Purchase', 'Zoë Martin', 'Bath');
  await see('Pending sync');
  globalThis.fetch = () => new Promise(() => undefined);
  await act(async () => useConnection.setState({ online: true }));
  expect(screen.getByText('Pending sync')).toBeOnTheScreen();
});

test('"Send now" sends without waiting for the next try', async () => {
  const writes = await openCounter();
  await tap('Purchase', 'Zoë Martin', 'Bath', 'Finish', 'Pending sync · 1');
  await see('Send now');
  const [sale] = writes.splice(0);
  await tap('Send now');
  expect(writes).toEqual([sale]);
});

test.each([
  [['Redeem Code', ...'4821'], 'Bath · £32.00, usually £40.00'],
  [['Offers', 'New offer'], 'Choose times'],
  [['Members', 'Zoë Martin'], '3 more, then the tenth is free'],
  [['Today', 'Add booking', 'Zoë Martin', 'Bath'], 'January 2027'],
  [['Pets', nala.name], 'No notes yet'],
  [['Settings', 'Opening hours'], 'Use for every open day'],
])('%j leads to "%s"', async (taps, words) => {
  await openCounter();
  await tap(...taps);
  await see(words);
});

test('Counter Mode keeps the screen awake, and a long press and a PIN leave it', async () => {
  await openCounter();
  await tap('Counter Mode');
  await see('Scan to join', '10% off');
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  fireEvent(screen.getByText('10% off'), 'accessibilityAction');
  await tap(...'1234');
  await see('Ana · Lock');
});

describe('scanning', () => {
  test('five scan events in 50 ms pick one member once', async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    await openCounter();
    await tap('Purchase', 'Scan a pet tag', 'Flip');
    const { facing, onBarcodeScanned } = screen.UNSAFE_getByType('CameraView').props;
    expect(facing).toBe('front');
    for (let event = 0; event < 5; event++) {
      await act(async () => onBarcodeScanned({ data: nala.tagCode }));
      act(() => jest.advanceTimersByTime(10));
    }
    expect(screen.getAllByText('What is Zoë buying?', { includeHiddenElements: true })).toHaveLength(1);
  });

  test('a keyboard-style scanner picks the member', async () => {
    await openCounter();
    await tap('Purchase');
    const keys = screen.UNSAFE_getByProps({ showSoftInputOnFocus: false });
    for (const length of [1, 4, 10]) fireEvent.changeText(keys, nala.tagCode.slice(0, length));
    await act(async () => fireEvent(keys, 'submitEditing'));
    await see('What is Zoë buying?');
  });

  test('a barcode held in front of the camera sells its product once', async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    await openCounter();
    await tap('Purchase', 'Zoë Martin');
    await act(async () => fireEvent.press(screen.getByLabelText('Scan a barcode')));
    const { barcodeScannerSettings, onBarcodeScanned } = screen.UNSAFE_getByType('CameraView').props;
    expect(barcodeScannerSettings.barcodeTypes).toContain('ean13');
    await act(async () => [1, 2, 3].forEach(() => onBarcodeScanned({ data: '5012345678900' })));
    await see('Purchase saved');
    expect(screen.getAllByText('Chews')).toHaveLength(1);
  });

  test('a camera that never answers can be stopped', async () => {
    Camera.requestCameraPermissionsAsync.mockReturnValue(new Promise(() => undefined));
    await openCounter();
    await tap('Purchase', 'Scan a pet tag', 'Stop');
    await see('Scan a pet tag', 'Zoë Martin');
  });

  test('a refused camera leaves search at hand', async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await openCounter();
    await tap('Purchase', 'Scan a pet tag');
    await see(/camera isn’t allowed/, 'Zoë Martin');
  });
});

describe('printing', () => {
  const openTag = () => openCounter().then(() => tap('New Member', 'Print tag'));

  test('the system’s dialog gets the tag alone, in millimetres, with the name as text', async () => {
    Print.printAsync.mockResolvedValue();
    await openTag();
    await tap('Print tag');
    const [[{ html }]] = Print.printAsync.mock.calls;
    expect(html).toContain('width="30mm" height="45mm"');
    expect(html).toContain('>Nala &#60;3</text>');
    await tap('Label printer', 'Print tag');
    expect(Print.printAsync.mock.calls.map(([{ orientation }]) => orientation)).toEqual([
      'portrait',
      'landscape',
    ]);
  });

  test('cancelling is no failure, and a failure offers a retry', async () => {
    const cancelled = Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
    Print.printAsync
      .mockRejectedValueOnce(cancelled)
      .mockRejectedValueOnce(new Error('No printer'))
      .mockResolvedValue();
    await openTag();
    await tap('Print tag');
    expect(screen.queryByText(/didn’t print/)).toBeNull();
    await tap('Print tag');
    await see(/didn’t print/);
    await tap('Retry printing');
    expect(screen.queryByText(/didn’t print/)).toBeNull();
    expect(Print.printAsync).toHaveBeenCalledTimes(3);
  });

  test('sharing hands over a PDF of the label’s size, and can be retried', async () => {
    Print.printToFileAsync.mockResolvedValue({ uri: 'file:///tag.pdf' });
    Sharing.shareAsync.mockRejectedValueOnce(new Error('Busy'));
    await openTag();
    await tap('Label printer', 'Share as PDF', 'Retry sharing');
    expect(Print.printToFileAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ width: 176, height: 83 }),
    );
    expect(Sharing.shareAsync).toHaveBeenLastCalledWith(
      'file:///tag.pdf',
      expect.objectContaining({ mimeType: 'application/pdf' }),
    );
    await see('Share as PDF');
  });
});
