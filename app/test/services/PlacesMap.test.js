import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import PlacesMap from '../../src/services/PlacesMap';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

const bangkok = { id: 'bkk', name: 'Bangkok', lat: 13.75, lng: 100.5 };
const phuket = { id: 'hkt', name: 'Phuket', lat: 7.88, lng: 98.39 };
const unlocated = { id: 'none', name: 'Somewhere', lat: null };

test("Google's map frames the located places, and a marker selects its place", () => {
  Constants.expoConfig.extra.hasMap = true;
  const onSelect = jest.fn();
  render(<PlacesMap places={[bangkok, unlocated, phuket]} onSelect={onSelect} />);
  const { provider, region } = screen.getByTestId('map').props;
  expect(provider).toBe('google');
  for (const { lat, lng } of [bangkok, phuket]) {
    expect(Math.abs(lat - region.latitude)).toBeLessThan(region.latitudeDelta / 2);
    expect(Math.abs(lng - region.longitude)).toBeLessThan(region.longitudeDelta / 2);
  }
  const markers = screen.getAllByTestId('map-marker');
  expect(markers).toHaveLength(2);
  fireEvent.press(markers[1]);
  expect(onSelect).toHaveBeenCalledWith(phuket);
});

test.each([
  ['a key', false, [bangkok]],
  ['a located place', true, [unlocated]],
])('there is no map without %s', (_, hasMap, places) => {
  Constants.expoConfig.extra.hasMap = hasMap;
  render(<PlacesMap places={places} onSelect={jest.fn()} />);
  expect(screen.toJSON()).toBeNull();
});
