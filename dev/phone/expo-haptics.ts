import { lasting } from './state';

export const NotificationFeedbackType = { Success: 'success' };

export const haptics = lasting('haptics', () => ({ works: true, felt: [] as string[] }));

export async function notificationAsync(type: string): Promise<void> {
  if (!haptics.works) throw new Error('A haptics engine is not available on this device');
  haptics.felt.push(type);
}
