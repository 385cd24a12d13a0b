import { signalOf, type Signal } from '@/rules/mileage/signal';
import { newestFix } from '@/rules/mileage/whereabouts';
import { useTrackingStatus, type ShownTrip } from '@/state/liveTrip';
import { useNow } from '@/state/useNow';

export function useSignal({ tracking }: ShownTrip): { signal: Signal; accuracyM: number | null } {
  // After a launch, the stored fix stands in until a new one comes.
  const fix = useTrackingStatus((status) => status.lastFix) ?? newestFix(tracking);
  return { signal: signalOf(fix, tracking.startedAt, useNow()), accuracyM: fix?.accuracyM ?? null };
}
