import { isARSupportedOnDevice } from '@reactvision/react-viro';

import { deviceAr } from '@/services/device/ar';

jest.mock('@reactvision/react-viro', () => ({ isARSupportedOnDevice: jest.fn(), isQuest: false }));
jest.mock('@/services/device/ar/headset-scene', () => ({}));
jest.mock('@/services/device/ar/viro-scene', () => ({}));

afterEach(() => jest.useRealTimers());

test('AR is supported once ARCore has finished its availability check', async () => {
  jest.useFakeTimers();
  isARSupportedOnDevice
    .mockRejectedValueOnce(new Error('TRANSIENT'))
    .mockResolvedValueOnce({ isARSupported: true });

  const result = deviceAr.isSupported();
  await jest.runAllTimersAsync();

  expect(await result).toBe(true);
});

test('a phone without ARCore does not support AR', async () => {
  isARSupportedOnDevice.mockRejectedValueOnce(new Error('UNSUPPORTED'));

  expect(await deviceAr.isSupported()).toBe(false);
});
