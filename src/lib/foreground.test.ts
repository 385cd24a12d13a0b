import { system } from '../../dev/phone';
import { isInForeground, onReturn } from './foreground';

test('reports each return to the screen until told to stop', () => {
  const listener = jest.fn();
  const stop = onReturn(listener);
  system.moveApp('inactive');
  system.moveApp('background');
  expect(isInForeground()).toBe(false);
  system.moveApp('active');
  expect(isInForeground()).toBe(true);
  stop();
  system.moveApp('active');
  expect(listener).toHaveBeenCalledTimes(1);
});
