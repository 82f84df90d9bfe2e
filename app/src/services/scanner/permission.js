import { Camera } from 'expo-camera';

/** Shows the system's camera prompt if it is still due, and says whether the camera may be used. */
export async function requestCameraPermission() {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  return granted;
}
