import { lasting } from './state';

export const camera = lasting('camera', () => ({
  access: 'granted' as 'granted' | 'denied' | 'undetermined',
  /** What the driver says when the system asks. */
  answer: 'granted' as 'granted' | 'denied',
  /** False when it won't start, as while another app holds it. */
  works: true,
  torchOn: false,
}));
