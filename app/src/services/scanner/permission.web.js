import { closeCamera, failureReason, openCamera } from '../../../scanner-page/camera';

/**
 * A browser asks only when the camera is opened. A missing camera is no refusal: MrzCamera reports
 * it. expo-camera stays out of the web build, since it loads a barcode reader from a CDN.
 */
export async function requestCameraPermission() {
  try {
    closeCamera(await openCamera());
    return true;
  } catch (error) {
    return failureReason(error) !== 'denied';
  }
}
