import { parsePageMessage } from './page-messages';

const TOKEN = 'expected-token';

describe('parsePageMessage', () => {
  it('returns a valid message that carries the token', () => {
    const message = { type: 'navigate', url: 'http://camera.invalid/' };
    expect(parsePageMessage(JSON.stringify({ token: TOKEN, message }), TOKEN)).toEqual(message);
  });

  it.each([
    ['another token', { token: 'other-token', message: { type: 'back' } }],
    ['no token', { message: { type: 'back' } }],
    ['an unknown type', { token: TOKEN, message: { type: 'openSettings' } }],
    ['a missing field', { token: TOKEN, message: { type: 'navigate' } }],
    ['a size of zero', { token: TOKEN, message: { type: 'sizeChanged', detectedSize: { width: 0, height: 1 } } }],
  ])('rejects a message with %s', (_name, envelope) => {
    expect(parsePageMessage(JSON.stringify(envelope), TOKEN)).toBeNull();
  });

  it('rejects text that is not JSON', () => {
    expect(parsePageMessage('{', TOKEN)).toBeNull();
  });
});
