import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../base/Text';
import { IconButton } from '../buttons/IconButton';
import { SafeFrame } from '../layout/SafeFrame';
import { openLayer, type Close } from './layers';

interface Request<Value> {
  title: string;
  content: (close: Close<Value>) => ReactNode;
}

/** Like a sheet, but full screen and black in both themes: for the camera or a photo. */
export function openViewer<Value = void>({
  title,
  content,
}: Request<Value>): Promise<Value | undefined> {
  return openLayer<Value>(title, (close) => (
    <SafeFrame className="bg-viewer">
      <StatusBar style="light" />
      <View className="min-h-13 flex-row items-center pl-0.5 pr-4">
        <IconButton label="Close" icon="close" color="onFill" onPress={close} />
        <Text
          variant="strong"
          role="heading"
          maxFontSizeMultiplier={1.5}
          className="flex-1 text-on-fill"
        >
          {title}
        </Text>
      </View>
      {content(close)}
    </SafeFrame>
  ));
}
