import { haptics } from '../../dev/phone';
import { confirmByTouch } from './haptics';

test('taps where the phone can, and is silent where it cannot', async () => {
  confirmByTouch();
  haptics.works = false;
  confirmByTouch();
  await new Promise(setImmediate);
  expect(haptics.felt).toEqual(['success']);
});
