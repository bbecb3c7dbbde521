import { MAX_SLOT_NAME_LENGTH } from '../constants/limits.js';
import { withSlotAdded, withSlotMoved } from '../libs/palette/draft.js';
import { hexesOf, shuffleSlots, slotsToJoin, withHex } from '../libs/palette/index.js';
import { clipText } from '../libs/text/index.js';
import { services } from './services.js';
import { editSlots } from './useDraft.js';

// Each of these is one step of the draft's undo history.

const editSlot = (key, edit) =>
  editSlots((slots) => slots.map((slot) => (slot.key === key ? edit(slot) : slot)));

export const recolorSlot = (key, hex) => editSlot(key, (slot) => withHex(slot, hex));

export const nameSlot = (key, name) =>
  editSlot(key, (slot) => ({ ...slot, name: clipText(name, MAX_SLOT_NAME_LENGTH) || null }));

export function toggleSlotLock(key) {
  services().haptics.tick();
  editSlot(key, (slot) => ({ ...slot, locked: !slot.locked }));
}

export function shuffleDraft() {
  services().haptics.thud();
  editSlots((slots) => shuffleSlots(slots, Math.random));
}

export const addSlot = () =>
  editSlots((slots) => withSlotAdded(slots, slotsToJoin(hexesOf(slots), 1, Math.random)[0]));

export const removeSlot = (key) => editSlots((slots) => slots.filter((slot) => slot.key !== key));

export const keepSlots = (keys) =>
  editSlots((slots) => slots.filter(({ key }) => keys.includes(key)));

export const moveSlot = (from, to) => editSlots((slots) => withSlotMoved(slots, from, to));
