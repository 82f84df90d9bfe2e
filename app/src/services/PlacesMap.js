import Constants from 'expo-constants';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

const SIZE = { height: 180, alignSelf: 'stretch' };
// In degrees, about two kilometres: what the map shows around a single place.
const SMALLEST_SPAN = 0.02;
const MARGIN = 1.5;

function extentOf(values) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return [(low + high) / 2, Math.max((high - low) * MARGIN, SMALLEST_SPAN)];
}

export default function PlacesMap({ places, onSelect }) {
  const located = places.filter(({ lat, lng }) => Number.isFinite(lat) && Number.isFinite(lng));
  // Google's map crashes the app when it is mounted without a key.
  if (!Constants.expoConfig?.extra?.hasMap || located.length === 0) return null;

  const [latitude, latitudeDelta] = extentOf(located.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = extentOf(located.map(({ lng }) => lng));
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={SIZE}
      region={{ latitude, longitude, latitudeDelta, longitudeDelta }}
      toolbarEnabled={false}
    >
      {located.map((place) => (
        <Marker
          key={place.id}
          title={place.name}
          coordinate={{ latitude: place.lat, longitude: place.lng }}
          onPress={() => onSelect(place)}
        />
      ))}
    </MapView>
  );
}
