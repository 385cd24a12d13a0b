import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../base/Text';
import { IconButton } from '../buttons/IconButton';
import { ScrollBody } from '../layout/ScrollBody';
import { Appear } from './Appear';
import { Backdrop } from './Backdrop';
import { useDismissal } from './dismissal';
import { openLayer, type Close } from './layers';

interface Frame {
  title: string;
  /** Takes the full height, and leaves gutters and scrolling to the content. */
  tall?: boolean;
}

function Sheet({ title, tall, children }: Frame & { children: ReactNode }): ReactNode {
  const { dismiss } = useDismissal();
  const { bottom } = useSafeAreaInsets();
  return (
    <Backdrop place="flex-end">
      <Appear rising style={tall ? { flex: 1 } : { flexShrink: 1 }}>
        <View className="shrink grow rounded-t-2xl bg-surface" style={{ paddingBottom: bottom }}>
          <View className="flex-row items-center py-2 pl-4 pr-1">
            <Text
              variant="heading"
              role="heading"
              maxFontSizeMultiplier={1.5}
              className="flex-1 text-lg"
            >
              {title}
            </Text>
            <IconButton label="Close" icon="close" onPress={dismiss} />
          </View>
          {tall ? children : <ScrollBody className="gap-4 px-4 pb-4">{children}</ScrollBody>}
        </View>
      </Appear>
    </Backdrop>
  );
}

interface Request<Value> extends Frame {
  /** Called once. Content that changes is a component with its own state. */
  content: (close: Close<Value>) => ReactNode;
}

/** Resolves with what the content passes to `close`, or undefined when dismissed. */
export function openSheet<Value = void>({
  content,
  ...frame
}: Request<Value>): Promise<Value | undefined> {
  return openLayer<Value>(frame.title, (close) => <Sheet {...frame}>{content(close)}</Sheet>);
}
