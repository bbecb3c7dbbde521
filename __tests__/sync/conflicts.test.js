import {
  planMembership,
  planNewCollection,
  planRemoval,
  planRename,
  planToggleSaved
} from '../../libs/records/index.js';
import { MINUTE } from '../support/testServer.js';
import { openStudio, syncInTurn } from './studio.js';

async function apart() {
  const studio = await openStudio();
  studio.phone.link.fault = studio.tablet.link.fault = 'offline';
  return studio;
}

test.each(['phone', 'tablet'])(
  'of two edits the newer wins and the other is kept, when the %s reconnects first',
  async (first) => {
    const studio = await apart();
    const { phone, tablet, harbor, clock } = studio;
    await phone.save({ id: harbor.id, title: 'Dawn' });
    clock.now += MINUTE;
    await tablet.save({ id: harbor.id, title: 'Dusk' });

    await syncInTurn(studio[first], phone, tablet, phone);

    expect(phone.titles()).toEqual(['Dawn (other version)', 'Dusk']);
    expect(phone.tables().palettes.get(harbor.id).title).toBe('Dusk');
    expect(tablet.palettes()).toEqual(phone.palettes());
  }
);

test('the same edit on two devices makes no copy', async () => {
  const { phone, tablet, harbor } = await apart();
  for (const device of [phone, tablet]) await device.save({ id: harbor.id, title: 'Dawn' });
  await syncInTurn(phone, tablet, phone);
  expect([phone.titles(), tablet.titles()]).toEqual([['Dawn'], ['Dawn']]);
});

test('a lost reply makes no copy, whoever edits next', async () => {
  const { phone, tablet, harbor } = await openStudio();
  phone.link.fault = 'lostReply';
  for (const title of ['Second', 'Third']) {
    await phone.save({ id: harbor.id, title });
    await phone.sync.run();
  }
  await syncInTurn(tablet);
  await tablet.save({ id: harbor.id, title: 'Fourth' });
  await syncInTurn(tablet, phone);
  expect(phone.titles()).toEqual(['Fourth']);
});

test.each([
  ['an older edit outlives a delete as a copy', -MINUTE, 'Dawn (other version)'],
  ['a newer edit beats a delete', MINUTE, 'Dawn']
])('%s', async (_, editOffset, title) => {
  const { phone, tablet, harbor, clock } = await apart();
  clock.now += 5 * MINUTE;
  await tablet.edit(planRemoval('palettes', harbor.id));
  clock.now += editOffset;
  await phone.save({ id: harbor.id, title: 'Dawn' });
  clock.now += 5 * MINUTE;
  await syncInTurn(tablet, phone, tablet);
  expect([phone.titles(), tablet.titles()]).toEqual([[title], [title]]);
});

test('a version that arrives while the Editor is open is kept when the draft is saved', async () => {
  const { phone, tablet, harbor } = await openStudio();
  await tablet.save({ id: harbor.id, title: 'Dusk' });
  await syncInTurn(tablet, phone);
  await phone.save({ id: harbor.id, revision: harbor.revision, title: 'Dawn' });
  await syncInTurn(phone, tablet);
  expect(tablet.titles()).toEqual(['Dawn', 'Dusk (other version)']);
});

test('additions, a removal and a rename on two devices all reach one collection', async () => {
  const { phone, tablet, harbor, clock } = await openStudio();
  const { id } = await phone.edit(planNewCollection('Client'));
  await phone.edit(planMembership(id, harbor.id, true));
  await syncInTurn(phone, tablet);
  phone.link.fault = tablet.link.fault = 'offline';

  const [dawn, dusk] = [await phone.save({ title: 'Dawn' }), await tablet.save({ title: 'Dusk' })];
  await phone.edit(planRename(id, 'Bakery'));
  await phone.edit(planMembership(id, dawn.id, true));
  await phone.edit(planMembership(id, harbor.id, false));
  clock.now += MINUTE;
  await tablet.edit(planMembership(id, dusk.id, true));
  await syncInTurn(tablet, phone, tablet);

  expect(phone.collections()).toMatchObject([{ name: 'Bakery', paletteIds: [dusk.id, dawn.id] }]);
  expect(tablet.collections()).toEqual(phone.collections());
});

test('deleting a palette lowers its collection’s count; deleting a collection spares its palettes', async () => {
  const { phone, tablet, harbor } = await openStudio();
  const { id } = await phone.edit(planNewCollection('Client'));
  const dawn = await phone.save({ title: 'Dawn' });
  for (const palette of [harbor, dawn]) await phone.edit(planMembership(id, palette.id, true));

  await phone.edit(planRemoval('palettes', harbor.id));
  expect(phone.collections()[0].paletteIds).toEqual([dawn.id]);
  await phone.edit(planRemoval('collections', id));
  await syncInTurn(phone, tablet);
  expect([tablet.collections(), tablet.titles()]).toEqual([[], ['Dawn']]);
});

test('an entry saved on two devices shows once, and one tap unsaves it on both', async () => {
  const { phone, tablet } = await apart();
  for (const device of [phone, tablet]) await device.edit(planToggleSaved('moss'));
  await syncInTurn(phone, tablet);
  expect(tablet.savedItems()).toHaveLength(1);
  await tablet.edit(planToggleSaved('moss'));
  await syncInTurn(tablet, phone);
  expect(phone.savedItems()).toEqual([]);
});
