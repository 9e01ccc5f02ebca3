import { requireNativeModule } from 'expo';

import { deviceBilling } from './billing';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

function stubNativeResult(method: string, result: unknown) {
  jest.mocked(requireNativeModule).mockReturnValue({ [method]: async () => result });
}

test('reads an instant that the native module left out as null', async () => {
  stubNativeResult('verify', { isSubscribed: true, isPending: false });

  await expect(deviceBilling.verify()).resolves.toEqual({
    isSubscribed: true,
    plusExpiresAt: null,
    isPending: false,
    previewStartedAt: null,
  });
});

test.each(['pending', 'cancelled'])('returns the outcome %s', async (outcome) => {
  stubNativeResult('subscribe', { outcome });

  await expect(deviceBilling.subscribe()).resolves.toEqual({ outcome });
});

test('rejects a purchase without a status', async () => {
  stubNativeResult('startPreview', { outcome: 'purchased' });

  await expect(deviceBilling.startPreview()).rejects.toThrow('status');
});

test('rejects an empty price', async () => {
  stubNativeResult('getPrice', '');

  await expect(deviceBilling.getPrice()).rejects.toThrow('too_small');
});
