import { Camera } from 'expo-camera';
import { Platform } from 'react-native';

/** True while a phone has yet to ask. Not every browser can tell. */
export const isCameraUnasked = async (): Promise<boolean> =>
  Platform.OS !== 'web' && (await Camera.getCameraPermissionsAsync()).status === 'undetermined';

/** True when the camera may be used. The system asks only if it still can. */
export const askForCamera = async (): Promise<boolean> =>
  (await Camera.requestCameraPermissionsAsync()).granted;
