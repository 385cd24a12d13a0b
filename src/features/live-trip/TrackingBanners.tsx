import type { ReactNode } from 'react';

import { followGps } from '@/actions/tracking/followGps';
import { Banner, LocationBanner, useTask } from '@/components';
import { askForLocation, TRACKS_IN_BACKGROUND } from '@/lib/location';
import { openSystemSettings } from '@/lib/systemSettings';
import { useTrackingStatus } from '@/state/liveTrip';

/** Whatever stands between the road and the ledger. */
export function TrackingBanners(): ReactNode {
  const { access, refused, saveProblem } = useTrackingStatus((status) => status);
  const { run } = useTask();
  const retry = [{ label: 'Try again', onPress: () => run("That didn't work", followGps) }];
  return (
    <>
      {saveProblem && (
        <Banner
          tone="error"
          title="Miles are waiting to be saved"
          body={`${saveProblem} Keep the app open; it keeps trying.`}
          actions={retry}
        />
      )}
      {refused && (
        <Banner
          tone="error"
          title="The phone didn't start tracking"
          body="Keep Quartermile on screen and try again."
          actions={retry}
        />
      )}
      <LocationBanner access={access} />
      {access === 'unasked' && (
        <Banner
          tone="warning"
          title="Location needs your permission"
          body="Miles can't be counted until you allow it."
          actions={[
            {
              label: 'Allow location',
              onPress: () => run("That didn't work", () => askForLocation().then(followGps)),
            },
          ]}
        />
      )}
      {access === 'whileInUse' && TRACKS_IN_BACKGROUND && (
        <Banner
          tone="warning"
          title="Keep Quartermile open"
          body="Background location isn't allowed, so counting stops if the app is closed."
          actions={[{ label: 'Open settings', onPress: openSystemSettings }]}
        />
      )}
    </>
  );
}
