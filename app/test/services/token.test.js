import { forgetToken, readToken, saveToken } from '../../src/services/token';
import { keychain } from '../mocks/secureStore';

test('the token is kept in the secure store until it is forgotten', async () => {
  expect(await readToken()).toBeNull();
  await saveToken('secret');
  expect([...keychain.values()]).toEqual(['secret']);
  expect(await readToken()).toBe('secret');
  await forgetToken();
  expect(await readToken()).toBeNull();
});
