import { app, restartApp } from '../../test/support/app';

const isPro = async () => (await app.queued(app.storedEntitlement)).pro;

beforeEach(() => app.chooseServices({ billing: app.billing }));

test('a purchase unlocks Pro; a cancelled or refused one does not', async () => {
  app.pretendStore.mood = 'cancels';
  expect(await app.subscribe()).toBe(false);
  app.pretendStore.mood = 'refuses';
  await expect(app.subscribe()).rejects.toThrow("didn't go through");
  expect(await isPro()).toBe(false);
  app.pretendStore.mood = 'works';
  expect([await app.subscribe(), await isPro()]).toEqual([true, true]);
});

test('Restore finds a past purchase, or says that there is none', async () => {
  await expect(app.restorePurchases()).rejects.toThrow('No purchases found.');
  app.pretendStore.subscribed = true;
  await app.restorePurchases();
  expect(await isPro()).toBe(true);
});

test('with the store unreachable or silent, the stored entitlement stands', async () => {
  await app.setPro(true);
  Object.assign(app.pretendStore, { mood: 'unreachable', subscribed: false });
  await app.launch();
  await expect(app.restorePurchases()).rejects.toThrow('The store is unavailable');

  app.chooseServices({ billing: { getEntitlement: () => new Promise(() => {}) } });
  await Promise.all([app.checkEntitlement(), jest.advanceTimersByTimeAsync(10_000)]);
  expect(await isPro()).toBe(true);
});

test("the launch check's slow answer does not undo a purchase", async () => {
  let answer;
  app.chooseServices({
    billing: { ...app.billing, getEntitlement: () => new Promise((resolve) => (answer = resolve)) },
  });
  const check = app.checkEntitlement();
  await app.subscribe();
  answer({ pro: false, productId: '', expiresAt: null });
  await check;
  expect(await isPro()).toBe(true);
});

test('with no billing service the store is unavailable, and nothing grants Pro', async () => {
  restartApp();
  await app.launch();
  for (const ask of [app.loadOffer, app.subscribe, app.restorePurchases]) {
    await expect(ask()).rejects.toThrow('The store is unavailable');
  }
  expect(await isPro()).toBe(false);
});
