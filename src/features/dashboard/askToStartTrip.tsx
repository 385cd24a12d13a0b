import { useState, type ReactNode } from 'react';

import { today } from '@/actions/today';
import { startTrip } from '@/actions/tracking/startTrip';
import { OdometerForm, openSheet, SelectField, truckOptions } from '@/components';
import { queued } from '@/ledger/queue';
import { lastOdometer } from '@/ledger/trucks';
import type { Tenths } from '@/rules/amounts';
import type { Truck } from '@/rules/records';
import { truckOf } from '@/rules/trucks';
import { showRecord } from '@/state/filters';

interface Props {
  trucks: Truck[];
  /** One for each truck. */
  lastReadings: (Tenths | null)[];
  lastUsedId: string;
  onStarted: () => void;
}

function StartForm({ trucks, lastReadings, lastUsedId, onStarted }: Props): ReactNode {
  const [truckId, setTruckId] = useState(lastUsedId);
  const truck = truckOf({ truckId }, trucks);
  const options = truckOptions(trucks, truckId);

  async function start(odometer: string): Promise<void> {
    await startTrip(truckId, odometer);
    showRecord(today(), truckId);
    onStarted();
  }

  return (
    <>
      {options.length > 1 && (
        <SelectField label="Truck" options={options} value={truckId} onChange={setTruckId} />
      )}
      <OdometerForm
        act="Start"
        unit={truck.odometerUnit}
        lastKnown={lastReadings[trucks.indexOf(truck)]}
        onDone={start}
      />
    </>
  );
}

/** Asks for the truck and its odometer. Resolves true once the trip has started. */
export async function askToStartTrip(
  trucks: Truck[],
  lastUsedId: string,
): Promise<true | undefined> {
  const lastReadings = await Promise.all(trucks.map((truck) => queued(lastOdometer, truck.id)));
  return openSheet<true>({
    title: 'Start a trip',
    content: (close) => (
      <StartForm {...{ trucks, lastReadings, lastUsedId }} onStarted={() => close(true)} />
    ),
  });
}
