import { Camera } from 'expo-camera';

/** True when the camera may be used. The system asks only if it still can. */
export const askForCamera = async (): Promise<boolean> =>
  (await Camera.requestCameraPermissionsAsync()).granted;
