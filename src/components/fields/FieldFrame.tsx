import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../base/Text';
import { useLargeText } from '../theme/theme';
import { FieldNote } from './FieldNote';

export interface FieldLook {
  label: string;
  hint?: string;
  /** Read-only. */
  disabled?: boolean;
}

interface Props extends FieldLook {
  error?: string;
  focused?: boolean;
  noteId?: string;
  beside?: ReactNode;
  after?: ReactNode;
  children: ReactNode;
}

function boxColors({ error, focused, disabled }: Props): string {
  if (disabled) return 'border-divider bg-canvas';
  if (error) return 'border-error bg-surface';
  return focused ? 'border-brand bg-surface' : 'border-outline bg-surface';
}

/** The label, box and note that all fields share. The control inside names itself. */
export function FieldFrame(props: Props): ReactNode {
  const { label, hint, error, focused, noteId, beside, after, children } = props;
  const inline = !useLargeText() && Boolean(beside);
  return (
    <View className="gap-1">
      <View className={inline ? 'flex-row items-center gap-2' : 'gap-1.5'}>
        {beside ? (
          <View className={`flex-row items-center gap-2 ${inline ? 'flex-1' : ''}`}>{beside}</View>
        ) : (
          <Text aria-hidden variant="label">
            {label}
          </Text>
        )}
        <View className="flex-row items-center">
          <View className={`flex-row items-center ${inline ? 'w-28' : 'flex-1'}`}>
            {/* Drawn behind the control, so that a thicker focus line moves nothing. */}
            <View
              className={`absolute inset-0 rounded-lg ${focused ? 'border-2' : 'border'} ${boxColors(props)}`}
            />
            <View className="flex-1 flex-row items-center">{children}</View>
          </View>
          {after}
        </View>
      </View>
      <FieldNote id={noteId} hint={hint} error={error} />
    </View>
  );
}
