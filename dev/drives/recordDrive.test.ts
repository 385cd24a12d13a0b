import { app } from '../../test/support/app';
import { OKLAHOMA_TO_TEXAS } from './roads';
import { simulateDrive } from './simulate';

test.each([4, 120, 500_000])(
  'under replay, one row dated %d minutes ahead costs no miles',
  async (minutes) => {
    const fixes = simulateDrive(OKLAHOMA_TO_TEXAS, Date.UTC(2026, 10, 2));
    fixes[114].at += minutes * 60_000;
    expect(await app.replayDrive(fixes)).toMatchObject({
      totalMiles: expect.closeTo(120, 1),
      reasons: [],
    });
  },
);
