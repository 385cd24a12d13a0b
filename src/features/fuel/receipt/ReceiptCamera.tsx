import { CameraView } from 'expo-camera';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { draftFromPhoto } from '@/actions/receiptDrafts';
import { Button, ButtonRow, IconButton, Pressable, useTask } from '@/components';
import { discardTemporary, type ReceiptDraft } from '@/lib/receipts';

import { ReceiptImage } from './ReceiptImage';

interface ViewfinderProps {
  torch: boolean;
  onTorch: (on: boolean) => void;
  onShot: (shot: ReceiptDraft) => void;
  onBroken: () => void;
}

function Viewfinder({ torch, onTorch, onShot, onBroken }: ViewfinderProps): ReactNode {
  const camera = useRef<CameraView>(null);
  const task = useTask();
  const [ready, setReady] = useState(false);

  async function shoot(): Promise<void> {
    const picture = await camera.current?.takePictureAsync();
    if (!picture) return;
    const shot = await draftFromPhoto(picture.uri);
    // The camera may have been closed meanwhile.
    if (camera.current) onShot(shot);
    else await discardTemporary(shot.uri);
  }

  const waiting = !ready || task.busy;
  return (
    <>
      <CameraView
        ref={camera}
        style={{ flex: 1 }}
        enableTorch={torch}
        onCameraReady={() => setReady(true)}
        onMountError={onBroken}
      />
      <View className="flex-row items-center justify-between px-8 py-4">
        <IconButton
          label={torch ? 'Turn torch off' : 'Turn torch on'}
          icon={torch ? 'flashlight' : 'flashlight-outline'}
          color={torch ? 'plate' : 'onFill'}
          size={28}
          onPress={() => onTorch(!torch)}
        />
        <Pressable
          aria-label="Take photo"
          disabled={waiting}
          onPress={() => task.run('No photo was taken', shoot)}
          className={`h-20 w-20 rounded-full border-4 border-on-fill p-1 ${waiting ? 'opacity-40' : ''}`}
        >
          <View className="flex-1 rounded-full bg-on-fill" />
        </Pressable>
        <View className="w-12" />
      </View>
    </>
  );
}

interface Props {
  onUse: (shot: ReceiptDraft) => void;
  onBroken: () => void;
}

export function ReceiptCamera({ onUse, onBroken }: Props): ReactNode {
  const [shot, setShot] = useState<ReceiptDraft | null>(null);
  // Kept here, since a retake is in the same dark as the first try.
  const [torch, setTorch] = useState(false);
  const used = useRef(false);
  useEffect(
    () => () => {
      if (shot && !used.current) void discardTemporary(shot.uri);
    },
    [shot],
  );

  if (!shot)
    return <Viewfinder torch={torch} onTorch={setTorch} onShot={setShot} onBroken={onBroken} />;

  const keep = (): void => {
    used.current = true;
    onUse(shot);
  };
  return (
    <>
      <View className="flex-1">
        <ReceiptImage uri={shot.uri} />
      </View>
      <View className="p-4">
        <ButtonRow>
          <Button large variant="outline" label="Retake" onPress={() => setShot(null)} />
          <Button large label="Use photo" onPress={keep} />
        </ButtonRow>
      </View>
    </>
  );
}
