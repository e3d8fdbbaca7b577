import * as SMS from 'expo-sms';
import { Share } from 'react-native';
import { nala, openCounter, see, tap } from './counter';

afterEach(() => jest.clearAllMocks());

test.each([
  ['opens', true, () => Promise.resolve({ result: 'unknown' })],
  ['is cancelled', true, () => Promise.resolve({ result: 'cancelled' })],
  ['fails', true, () => Promise.reject(new Error('No app'))],
  ['hangs', true, () => new Promise(() => undefined)],
  ['is missing', false, undefined],
])('when messaging %s, the number, Copy and the tick are at hand', async (_, available, send) => {
  SMS.isAvailableAsync.mockResolvedValue(available);
  SMS.sendSMSAsync.mockImplementation(send);
  await openCounter();
  await tap('Today', nala.name, 'Message');
  await see('07700 900123', 'Copy', 'Reminded');
  expect(SMS.sendSMSAsync.mock.calls).toEqual(
    available ? [['+447700900123', expect.stringContaining('Nala <3 is booked for Bath')]] : [],
  );
});

test('a share sheet that fails leaves a QR and Copy', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('Busy'));
  await openCounter();
  await tap('New Member', 'Share link');
  expect(Share.share).toHaveBeenCalledWith({
    message: expect.stringContaining('https://wagtill.test/join/abc'),
  });
  await see('Copy');
});
