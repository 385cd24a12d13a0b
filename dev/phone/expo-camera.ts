import { useEffect, useEffectEvent, useImperativeHandle, type Ref } from 'react';

import { camera } from './camera';
import { disk, newCacheUri } from './disk';
import { photos } from './expo-image-manipulator';

export const Camera = {
  getCameraPermissionsAsync: async (): Promise<object> => ({
    status: camera.access,
    granted: camera.access === 'granted',
    canAskAgain: camera.access !== 'denied',
  }),

  requestCameraPermissionsAsync(): Promise<object> {
    if (camera.access === 'undetermined') camera.access = camera.answer;
    return Camera.getCameraPermissionsAsync();
  },
};

async function takePictureAsync(): Promise<{ uri: string }> {
  const photo = photos.make({ width: 4000, height: 3000, sideways: true });
  return { uri: disk.put(newCacheUri('Camera', 'jpg'), photo) };
}

interface Props {
  ref: Ref<object>;
  enableTorch: boolean;
  onCameraReady: () => void;
  onMountError: () => void;
}

export function CameraView({ ref, enableTorch, onCameraReady, onMountError }: Props): null {
  useImperativeHandle(ref, () => ({ takePictureAsync }));

  const start = useEffectEvent(() => (camera.works ? onCameraReady() : onMountError()));
  useEffect(() => void start(), []);

  useEffect(() => {
    camera.torchOn = enableTorch;
    return () => void (camera.torchOn = false);
  }, [enableTorch]);

  return null;
}
