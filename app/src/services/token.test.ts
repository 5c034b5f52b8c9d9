import {createPhone, PLATFORMS} from '../testing/native/phone';

const launch = phone => phone.launch(() => require('./token').sessionToken);

describe.each(PLATFORMS)('on %s', os => {
  test('the latest token outlives the app, until it is cleared', async () => {
    const phone = createPhone(os);
    expect(await launch(phone).read()).toBeNull();

    await launch(phone).save('first');
    await launch(phone).save('second');
    expect(await launch(phone).read()).toBe('second');

    await launch(phone).clear();
    expect(phone.keychain.entries.size).toBe(0);
  });

  test('a locked keychain is a failure, not a missing token', async () => {
    const phone = createPhone(os);
    const token = launch(phone);
    await token.save('secret');

    phone.keychain.locked = true;
    await expect(token.read()).rejects.toThrow();
    phone.keychain.locked = false;
    expect(await token.read()).toBe('secret');
  });
});

test('the token stays on this phone and needs no fingerprint', async () => {
  const phone = createPhone('ios');
  await launch(phone).save('secret');
  expect([...phone.keychain.entries.values()]).toMatchObject([
    {
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    },
  ]);
});
