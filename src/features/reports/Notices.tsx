import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Banner, Button, useWithPro, type Action } from '@/components';
import { MINUTE } from '@/rules/days';
import { countOf } from '@/rules/format';
import type { OdometerGap } from '@/rules/report/odometerGaps';
import type { Report } from '@/rules/report/report';

// A fleet can have hundreds, and the exports below them must stay within reach.
const AT_A_TIME = 5;

export function Notices({ report: { notices, quarter } }: { report: Report }): ReactNode {
  const navigation = useNavigation();
  const withPro = useWithPro();
  const [shown, setShown] = useState(AT_A_TIME);

  function fixFor({ truck, from, to, recorded, distance }: OdometerGap): Action[] {
    if (distance > 0) {
      // With other trips between the two readings, nobody knows the missing trip's own.
      const readings = recorded === 0 && { startOdometer: from.odometer, endOdometer: to.odometer };
      // It is dated in the quarter being looked at, where the gap reaches into two.
      const at =
        to.trip.quarter === quarter ? to.trip.startedAt - MINUTE : (from.trip.endedAt ?? undefined);
      const known = { truckId: truck.id, at, ...readings };
      return [
        {
          label: 'Add the missing trip',
          onPress: withPro(() => navigation.navigate('TripDetail', known)),
        },
      ];
    }
    if (to.trip.status === 'active') return [];
    return [
      {
        label: 'Open the later trip',
        onPress: () => navigation.navigate('TripDetail', { tripId: to.trip.id }),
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
          actions={notice.gap ? fixFor(notice.gap) : []}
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
