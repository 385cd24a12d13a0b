import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../base/Text';
import { Button, type Action } from '../buttons/Button';
import { Columns } from '../layout/Columns';
import { ScrollBody } from '../layout/ScrollBody';
import { Appear } from './Appear';
import { Backdrop } from './Backdrop';
import { openLayer } from './layers';

interface Question {
  title: string;
  body?: string;
  /** Names the act, such as "Delete trip". */
  confirmLabel: string;
  /** Null for a dialog that only informs. */
  cancelLabel?: string | null;
  danger?: boolean;
  /** A third way, which counts as canceling. */
  link?: Action;
}

interface Props extends Question {
  onAnswer: (confirmed: boolean) => void;
}

function Dialog({
  title,
  body,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  link,
  onAnswer,
}: Props): ReactNode {
  return (
    <Backdrop place="center">
      <Appear style={{ width: 320, maxWidth: '92%', flexShrink: 1, alignSelf: 'center' }}>
        <View className="mb-12 shrink overflow-hidden rounded-2xl border border-divider bg-surface">
          <ScrollBody className="gap-5 p-4 pt-6">
            <View className="gap-2">
              <Text variant="title" role="heading" className="text-center">
                {title}
              </Text>
              {body ? <Text className="text-center text-soft">{body}</Text> : null}
              {link && (
                <Button
                  variant="text"
                  label={link.label}
                  onPress={() => {
                    onAnswer(false);
                    link.onPress();
                  }}
                />
              )}
            </View>
            <Columns minWidth={124} gap={8}>
              {cancelLabel !== null && (
                <Button
                  variant="outline"
                  label={cancelLabel}
                  onPress={() => onAnswer(false)}
                  className="grow"
                />
              )}
              <Button
                variant={danger ? 'danger' : 'filled'}
                label={confirmLabel}
                onPress={() => onAnswer(true)}
                className="grow"
              />
            </Columns>
          </ScrollBody>
        </View>
      </Appear>
    </Backdrop>
  );
}

/** Resolves false when canceled or dismissed. */
export async function confirm(question: Question): Promise<boolean> {
  const answer = await openLayer<boolean>(question.title, (close) => (
    <Dialog {...question} onAnswer={close} />
  ));
  return answer ?? false;
}

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: 'Discard changes?',
    body: "What you entered hasn't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
  });
