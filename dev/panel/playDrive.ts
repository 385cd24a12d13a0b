import { trackingStatus } from '@/actions/tracking/status';
import { saveTruck } from '@/actions/trucks';
import { liveTrip } from '@/ledger/liveTrip';
import { queued } from '@/ledger/queue';
import { newId } from '@/ledger/sql';
import { lastUsedTruckId } from '@/ledger/trucks';
import { blankTruckForm } from '@/rules/forms/truckForm';
import type { Fix } from '@/rules/mileage/fixes';

import { driveTimes, recordDrive } from '../drives/recordDrive';
import { setPro } from '../services/setPro';

const BATCHES = 100;
const PAUSE_MS = 100;

async function anyTruck(): Promise<string> {
  const lastUsed = await queued(lastUsedTruckId);
  if (lastUsed) return lastUsed;
  const id = newId();
  await saveTruck(id, { ...blankTruckForm(), unitNumber: '101' });
  return id;
}

/** Plays a drive in about ten seconds, dated so that it ends now. Null if the driver stopped it first. */
export async function playDrive(fixes: Fix[], onStarted: () => void): Promise<string | null> {
  await setPro(true);
  const shift = Date.now() - driveTimes(fixes).endedAt;
  let started = false;
  return recordDrive(
    await anyTruck(),
    fixes.map((fix) => ({ ...fix, at: fix.at + shift })),
    {
      batchSize: Math.ceil(fixes.length / BATCHES / 10) * 10,
      async keepGoing() {
        if (!started) {
          started = true;
          // These fixes need no permission, so Live Trip shouldn't ask for one.
          trackingStatus.setState({ access: 'always' });
          onStarted();
        }
        await new Promise((resume) => setTimeout(resume, PAUSE_MS));
        return (await queued(liveTrip)) !== null;
      },
    },
  );
}
