import { notificationAsync } from 'expo-haptics';
import { confirmWithHaptics } from '../../src/services/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

test('asks for the success pattern, and survives a phone that has none', async () => {
  notificationAsync.mockRejectedValueOnce(new Error('Unavailable'));
  await expect(confirmWithHaptics()).resolves.toBeUndefined();
  expect(notificationAsync).toHaveBeenCalledWith('success');
});
