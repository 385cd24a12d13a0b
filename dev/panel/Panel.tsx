import { StackActions, useNavigation } from '@react-navigation/native';
import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { draftFromPhoto } from '@/actions/receiptDrafts';
import { today } from '@/actions/today';
import {
  closeOverlays,
  ListHeading,
  openSheet,
  pickOption,
  Row,
  showFailure,
  Text,
  toast,
  type Option,
} from '@/components';
import { addDays } from '@/rules/days';
import type { Fix } from '@/rules/mileage/fixes';
import { quarterOf } from '@/rules/quarters';
import { followCalendar, showQuarter } from '@/state/filters';

import { OKLAHOMA_TO_TEXAS, WICHITA_TO_OKLAHOMA_CITY } from '../drives/roads';
import { simulateDrive, withDeadZone } from '../drives/simulate';
import { parseTrace } from '../drives/traceCsv';
import { loadSampleQuarter } from '../sample/sampleQuarter';
import { pretendStore, type StoreMood } from '../services/pretendStore';
import { setPro } from '../services/setPro';
import { playDrive } from './playDrive';

type Tool = () => Promise<unknown>;

const MOODS: Option<StoreMood>[] = [
  { value: 'works', label: 'Works' },
  { value: 'cancels', label: 'The buyer cancels' },
  { value: 'refuses', label: 'Payment is refused' },
  { value: 'unreachable', label: 'Unreachable' },
];

async function loadSample(): Promise<void> {
  toast('Loading the sample quarter…');
  const { name, type, hash, uri } = Asset.fromModule(require('../sample/receipt.png'));
  const picture = await new Asset({ name, type, hash, uri }).downloadAsync();
  await setPro(true);
  await loadSampleQuarter(await draftFromPhoto(picture.localUri ?? uri));
  // The app's clock has been in the past meanwhile.
  followCalendar();
  showQuarter(quarterOf(addDays(today(), -1)));
  toast('Sample quarter loaded.');
}

async function chooseMood(): Promise<void> {
  pretendStore.mood =
    (await pickOption({ title: 'The store', options: MOODS, selected: pretendStore.mood })) ??
    pretendStore.mood;
}

/** A tab in the left gutter that opens the tools for trying the app at a desk. */
export function Panel(): ReactNode {
  const navigation = useNavigation();

  async function play(fixes: Fix[]): Promise<void> {
    const tripId = await playDrive(fixes, () => navigation.navigate('LiveTrip'));
    if (!tripId || navigation.getState()?.routes.at(-1)?.name !== 'LiveTrip') return;
    closeOverlays();
    navigation.dispatch(StackActions.replace('TripDetail', { tripId }));
  }

  async function playFile(): Promise<void> {
    const { assets } = await getDocumentAsync();
    if (assets) await play(parseTrace(await (await fetch(assets[0].uri)).text()));
  }

  const tools: Record<string, Record<string, Tool>> = {
    'Play a drive': {
      'Oklahoma to Texas': () => play(simulateDrive(OKLAHOMA_TO_TEXAS, 0)),
      'Kansas to Oklahoma, with a dead zone': () =>
        play(withDeadZone(simulateDrive(WICHITA_TO_OKLAHOMA_CITY, 0), 29, 67)),
      'From a CSV file': playFile,
    },
    Records: { 'Load a sample quarter': loadSample },
    'Pretend store': {
      'Grant Pro': () => setPro(true).then(() => toast('Pro granted.')),
      'Lapse Pro': () => setPro(false).then(() => toast('Pro lapsed.')),
      'How the store answers': chooseMood,
    },
  };

  async function open(): Promise<void> {
    const tool = await openSheet<Tool>({
      title: 'Desk tools',
      content: (close) => (
        <View className="-mt-4">
          {Object.entries(tools).flatMap(([group, rows]) => [
            <ListHeading key={group} title={group} />,
            ...Object.entries(rows).map(([title, each]) => (
              <Row key={title} title={title} onPress={() => close(each)} />
            )),
          ])}
        </View>
      ),
    });
    await tool?.().catch((error) => showFailure("That didn't work", error));
  }

  return (
    <Pressable
      id="desk-tools"
      role="button"
      aria-label="DEV tools"
      hitSlop={12}
      onPress={open}
      className="absolute left-0 top-[45%] h-14 w-3.5 items-center justify-center rounded-r-md bg-toast"
    >
      <Text
        variant="tag"
        maxFontSizeMultiplier={1}
        className="w-14 -rotate-90 text-center text-[10px] text-on-fill"
      >
        DEV
      </Text>
    </Pressable>
  );
}
