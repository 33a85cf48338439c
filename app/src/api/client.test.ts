import { expect, jest, test } from '@jest/globals';
import { phone } from '../device/phone';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: { addListener: jest.fn(), sendRequest: jest.fn() },
}));

test("a photo reaches the phone's networking as a file part, with the boundary left to the system", async () => {
  globalThis.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
  globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  // axios chooses its adapter as it loads.
  const { createClient } = jest.requireActual('./client');
  const { sendRequest } = jest.requireMock('react-native/Libraries/Network/RCTNetworking').default;
  const sent = new Promise((resolve) => sendRequest.mockImplementation((...request) => resolve(request)));

  const api = createClient('https://zestover.test')({ token: 'abc123', onRefused: jest.fn() });
  const reply = api('scanReceipt', { photo: await phone.photoFile('file:///cache/receipt.jpg') });
  const [method, , url, headers, body, , , timeout] = await Promise.race([sent, reply]);
  expect([method, url, timeout]).toEqual(['POST', 'https://zestover.test/receipts', 30_000]);
  expect(headers).toEqual({ accept: expect.any(String), authorization: 'Bearer abc123' });
  expect(body.getParts()).toMatchObject([
    { fieldName: 'photo', uri: 'file:///cache/receipt.jpg', type: 'image/jpeg' },
  ]);
});
