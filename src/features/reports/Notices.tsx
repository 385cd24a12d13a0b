import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Banner, Button, useWithPro, type Action } from '@/components';
import { MINUTE } from '@/rules/days';
import { countOf } from '@/rules/format';
import type { Notice } from '@/rules/report/notices';
import type { OdometerGap } from '@/rules/report/odometerGaps';

// A fleet can have hundreds, and the exports below them must stay within reach.
const AT_A_TIME = 5;

export function Notices({ notices }: { notices: Notice[] }): ReactNode {
  const navigation = useNavigation();
  const withPro = useWithPro();
  const [shown, setShown] = useState(AT_A_TIME);

  function fixFor({
    truck,
    distance,
    startOdometer,
    endOdometer,
    nextTrip,
  }: OdometerGap): Action[] {
    if (distance > 0) {
      const known = {
        truckId: truck.id,
        startOdometer,
        endOdometer,
        at: nextTrip.startedAt - MINUTE,
      };
      return [
        {
          label: 'Add the missing trip',
          onPress: withPro(() => navigation.navigate('TripDetail', known)),
        },
      ];
    }
    if (nextTrip.status === 'active') return [];
    return [
      {
        label: 'Open the later trip',
        onPress: () => navigation.navigate('TripDetail', { tripId: nextTrip.id }),
      },
    ];
  }

  return (
    <>
      {notices.slice(0, shown).map((notice, index) => (
        <Banner
          key={index}
          tone="info"
          title={notice.title}
          body={notice.text}
          actions={notice.kind === 'odometer' ? fixFor(notice.gap) : []}
        />
      ))}
      {notices.length > shown && (
        <Button
          variant="text"
          label={countOf(notices.length - shown, 'more notice')}
          onPress={() => setShown(shown * 4)}
        />
      )}
    </>
  );
}
