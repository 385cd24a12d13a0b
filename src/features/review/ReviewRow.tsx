import { useNavigation } from '@react-navigation/native';
import { memo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { dismissItem, reopenItem } from '@/actions/review';
import { askForNote, ChipButton, Icon, Row, Text, toast, useTask, useWithPro } from '@/components';
import { isOpen, type ListedItem } from '@/rules/review/items';
import { describeItem, recordTitle } from '@/rules/review/words';

/** A tap opens the record. A swipe, or the button, dismisses the item or reopens it. */
export const ReviewRow = memo(function ReviewRow({ item }: { item: ListedItem }): ReactNode {
  const navigation = useNavigation();
  const withPro = useWithPro();
  const { run } = useTask();
  const swipeable = useRef<SwipeableMethods>(null);
  const swiping = useRef(false);

  const open = isOpen(item);
  const label = open ? 'Dismiss' : 'Reopen';
  const dismiss = (note: string): Promise<void> =>
    dismissItem(item.id, note).then(() => toast('Item dismissed.'));
  const reopen = (): Promise<void> => reopenItem(item.id).then(() => toast('Item reopened.'));
  const act = withPro(() =>
    open ? askForNote(label, describeItem(item), dismiss) : run('Not reopened', reopen),
  );

  function openRecord(): void {
    // A browser ends a drag with a click.
    if (swiping.current) return;
    if (item.recordType === 'trip') navigation.navigate('TripDetail', { tripId: item.recordId });
    else navigation.navigate('FuelEntry', { purchaseId: item.recordId });
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableOpen={() => {
        swipeable.current?.close();
        act();
      }}
      renderRightActions={() => (
        <View aria-hidden className="min-w-24 items-center justify-center bg-fill px-3">
          <Icon name={open ? 'create-outline' : 'arrow-undo-outline'} color="onFill" />
          <Text variant="label" className="text-on-fill">
            {label}
          </Text>
        </View>
      )}
    >
      <View className="bg-surface px-4">
        <Row
          divider={false}
          chevron={false}
          title={recordTitle(item)}
          subtitle={open ? describeItem(item) : `${describeItem(item)}\nNote: ${item.note}`}
          onPress={openRecord}
          after={
            <ChipButton
              label={label}
              spokenLabel={`${label}: ${recordTitle(item)}`}
              onPress={act}
            />
          }
        />
      </View>
    </Swipeable>
  );
});
