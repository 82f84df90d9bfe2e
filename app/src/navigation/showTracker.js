/** Ends a flow on the Tracker, with only My cards behind it. */
export default function showTracker(navigation, id) {
  navigation.reset({ routes: [{ name: 'Tabs' }, { name: 'Tracker', params: { id } }] });
}
