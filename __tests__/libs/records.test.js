import {
  planDuplicate,
  planNewCollection,
  planRemoval,
  planToggleSaved
} from '../../libs/records/index.js';
import { openDevice, slotsOf } from '../support/testDevice.js';

const keyOf = (palette) => `smalt:1:palettes:${palette.id}`;

test('a guest’s palette has a versioned key of its own, and survives a restart', async () => {
  const device = await openDevice();
  const palette = await device.save({
    title: '  Harbor\nfog ',
    slots: [
      { hex: '#000000', key: 7 },
      { hex: '#FFFFFF', name: ' ' }
    ]
  });

  expect(palette).toMatchObject({
    title: 'Harbor fog',
    ownerId: null,
    syncState: 'local',
    deleted: false,
    sourceType: 'blank'
  });
  expect(palette.slots).toEqual(slotsOf('#000000', '#FFFFFF'));
  expect(JSON.parse(device.storage.rows.get(keyOf(palette)))).toEqual({
    format: 1,
    record: palette
  });
  expect((await device.restart()).palettes()).toEqual([palette]);
});

test('an edit is stamped later than what it edited, whatever the clock says', async () => {
  let time = 2e12;
  const device = await openDevice(null, { now: () => time });
  const first = await device.save({ title: 'One', sourceType: 'photo' });
  time = 1e12;
  const second = await device.save({ id: first.id, title: 'Two' });
  expect(second.updatedAt > first.updatedAt).toBe(true);
  expect(second).toMatchObject({ id: first.id, createdAt: first.createdAt, sourceType: 'photo' });
});

test('a failed write rejects, shows nothing as saved, and does not block the next', async () => {
  const device = await openDevice();
  jest.spyOn(device.storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));
  await expect(device.save({ title: 'Lost' })).rejects.toMatchObject({ code: 'storageFailed' });
  await device.save({ title: 'Kept' });
  expect(device.titles()).toEqual(['Kept']);
});

test.each([
  ['cut short', (text) => text.slice(0, 40)],
  ['in a newer format', (text) => text.replace('"format":1', '"format":2')],
  ['missing a color', (text) => text.replace('"#23409A"', 'null')],
  ['null', () => 'null']
])('a record that is %s costs that record alone, and is never overwritten', async (_, damage) => {
  const before = await openDevice();
  const broken = await before.save({ title: 'Broken' });
  await before.save({ title: 'Fine' });
  const { rows } = before.storage;
  const damaged = damage(rows.get(keyOf(broken)));
  rows.set(keyOf(broken), damaged);

  const device = await before.restart();
  expect(device.titles()).toEqual(['Fine']);
  expect(device.tables().unreadableKeys.size).toBe(1);
  await device.save({ id: broken.id, title: 'Saved again' });
  await device.edit(planRemoval('palettes', broken.id));
  expect(rows.get(keyOf(broken))).toBe(damaged);
  expect((await device.restart()).titles()).toEqual(['Fine', 'Saved again']);
});

test('a row that fails the read it is in spares its neighbors', async () => {
  const device = await openDevice();
  const [, huge] = await Promise.all(
    ['A', 'Huge', 'B', 'C'].map((title) => device.save({ title }))
  );
  const { multiGet } = device.storage;
  device.storage.multiGet = (keys) =>
    keys.includes(keyOf(huge)) ? Promise.reject(new Error('Row too big')) : multiGet(keys);
  expect((await device.restart()).titles()).toEqual(['A', 'B', 'C']);
});

test.each([
  [{ title: '  ' }],
  [{ title: 'One color', slots: slotsOf('#000000') }],
  [{ title: 'Not a color', slots: slotsOf('#000000', 'red') }]
])('%j is refused before it is stored', async (draft) => {
  const device = await openDevice();
  await expect(device.save(draft)).rejects.toMatchObject({ code: 'invalidPalette' });
  expect(device.storage.rows.size).toBe(0);
});

test('a duplicate’s title fits the limit, and a guest’s delete leaves no key', async () => {
  const device = await openDevice();
  const original = await device.save({ title: '🎨'.repeat(60) });
  const copy = await device.edit(planDuplicate(original.id, 'copy'));
  await device.edit(planRemoval('palettes', original.id));
  expect(copy.title).toBe(`${'🎨'.repeat(55)} copy`);
  expect([...device.storage.rows.keys()]).toEqual([keyOf(copy)]);
});

test('quick taps on a library entry’s save toggle take turns', async () => {
  const device = await openDevice();
  await Promise.all(['moss', 'moss', 'rust'].map((id) => device.edit(planToggleSaved(id))));
  expect(device.savedItems()).toMatchObject([{ libraryEntryId: 'rust', ownerId: null }]);
});

test('a guest cannot make a collection', async () => {
  const device = await openDevice();
  await expect(device.edit(planNewCollection('Client'))).rejects.toMatchObject({
    code: 'signedOut'
  });
});
