import { useRef, useState, type ReactNode } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { IconButton } from '@/components';

import { ReceiptImage } from './ReceiptImage';

const MOST_ZOOM = 6;

/** Pinch, double-tap or use the buttons. */
export function ZoomableReceipt({ uri }: { uri: string }): ReactNode {
  const zoom = useRef<ResumableZoomRefType>(null);
  const [frame, setFrame] = useState<LayoutRectangle>();
  const zoomBy = (factor: number): void =>
    zoom.current?.zoom(zoom.current.getState().scale * factor);
  return (
    <>
      <View
        className="flex-1 overflow-hidden"
        onLayout={(event) => setFrame(event.nativeEvent.layout)}
      >
        <ResumableZoom ref={zoom} maxScale={MOST_ZOOM}>
          <View style={{ width: frame?.width, height: frame?.height, pointerEvents: 'none' }}>
            <ReceiptImage uri={uri} />
          </View>
        </ResumableZoom>
      </View>
      <View className="flex-row justify-center gap-8 py-2">
        <IconButton
          label="Zoom out"
          icon="remove-circle-outline"
          size={32}
          color="onFill"
          onPress={() => zoomBy(0.5)}
        />
        <IconButton
          label="Zoom in"
          icon="add-circle-outline"
          size={32}
          color="onFill"
          onPress={() => zoomBy(2)}
        />
      </View>
    </>
  );
}
