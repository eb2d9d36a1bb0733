import { HOME, setUp, WORK } from '../support/world.js';

test.each([
  ['   ', { name: 'Enter a name' }],
  ['x'.repeat(31), { name: 'Use at most 30 characters' }],
  [` ${'🎧'.repeat(30)} `, undefined],
])('the name %j gives the errors %j', async (name, errors) => {
  const { act } = await setUp();
  expect((await act((actions) => actions.saveProfile({ ...HOME, name }))).errors).toEqual(errors);
});

test('a duplicate gets a name of its own within the limit', async () => {
  const { act, stored } = await setUp({ profiles: [{ ...HOME, name: '🎧'.repeat(30) }] });
  await act((actions) => actions.duplicateProfile(stored('profiles')[0]));
  expect(stored('profiles')[1]).toMatchObject({
    name: `${'🎧'.repeat(28)} 2`,
    levels: HOME.levels,
  });
});

test('quick saves cannot pass the free limit', async () => {
  const { phone, act, stored } = await setUp();
  await phone.setPurchase(null);
  await act((actions) => Promise.all(Array.from({ length: 7 }, actions.saveCurrentAsProfile)));
  expect(stored('profiles')).toHaveLength(5);
});

test('the tile follows list order, and with no favourite links to Profiles', async () => {
  const { phone, act, look, stored } = await setUp({ profiles: [HOME, WORK] });
  await phone.tapTile();
  expect(phone.state.lastOpened).toBe('volumeprofiles://profiles');

  await act(async (actions) => {
    for (const id of ['home', 'work']) await actions.saveProfile({ id, isFavourite: true });
    await actions.reorderProfiles(['work', 'home']);
  });
  await phone.kill();
  const applied = [];
  for (let taps = 0; taps < 3; taps++) {
    await phone.tapTile();
    applied.push(look().profile);
  }
  expect(applied).toEqual(['work', 'home', 'work']);
  expect(stored('changeLog')[0]).toMatchObject({ source: 'tile', profileId: 'work' });
});
