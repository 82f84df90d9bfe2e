// react-native-maps has no web version. The list of results does the job alone.
export default function PlacesMap() {
  return null;
}
