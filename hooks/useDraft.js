import { create } from 'zustand';
import { hasEdits, makeDraft, parseDraft } from '../libs/palette/draft.js';
import { haveSameSlots } from '../libs/palette/index.js';
import { services } from './services.js';

const KEY = 'smalt:1:draft';
const UNDO_STEPS = 100;
const CLOSED = { draft: null, waiting: null, preview: null, past: [], future: [] };

/**
 * The Editor's one draft, with its history. `waiting` is a palette that would replace unsaved
 * edits, and `preview` is the color being tried in the picker.
 */
const useDraft = create(() => CLOSED);
export default useDraft;

function change(changes) {
  useDraft.setState(changes);
  const { draft } = useDraft.getState();
  const { storage } = services();
  // If this write fails the draft is still on screen, and Save reports a full disk.
  (draft ? storage.setItem(KEY, JSON.stringify(draft)) : storage.removeItem(KEY)).catch(() => {});
}

export async function restoreDraft() {
  useDraft.setState({ ...CLOSED, draft: parseDraft(await services().storage.getItem(KEY)) });
}

export function openDraft(source) {
  const { draft } = useDraft.getState();
  const next = makeDraft(source);
  if (!draft || !hasEdits(draft)) return change({ ...CLOSED, draft: next });
  const isSameWork =
    draft.paletteId === next.paletteId && haveSameSlots(draft.original.slots, next.slots);
  useDraft.setState({ waiting: isSameWork ? null : next });
}

export const takeWaitingDraft = () => change(({ waiting }) => ({ ...CLOSED, draft: waiting }));

export const dropWaitingDraft = () => useDraft.setState({ waiting: null });

export const closeDraft = () => change(CLOSED);

/** Edits wait for the user to come back; a draft that was only looked at does not. */
export function leaveDraft() {
  const { draft } = useDraft.getState();
  if (draft && !hasEdits(draft)) closeDraft();
  else dropWaitingDraft();
}

export const describeDraft = (fields) =>
  change(({ draft }) => ({ draft: { ...draft, ...fields } }));

export function editSlots(edit) {
  const { draft, past } = useDraft.getState();
  const slots = edit(draft.slots);
  if (haveSameSlots(slots, draft.slots)) return;
  change({
    draft: { ...draft, slots },
    past: [draft.slots, ...past].slice(0, UNDO_STEPS),
    future: []
  });
}

function travel(from, to) {
  const { draft, ...state } = useDraft.getState();
  const [slots, ...rest] = state[from];
  if (slots)
    change({ draft: { ...draft, slots }, [from]: rest, [to]: [draft.slots, ...state[to]] });
}

export const undoEdit = () => travel('past', 'future');
export const redoEdit = () => travel('future', 'past');

export const previewColor = (preview) => useDraft.setState({ preview });

/** The slot's color, or the one being tried in its place. */
export const useShownHex = (slot) =>
  useDraft(({ preview }) => (preview?.key === slot.key ? preview.hex : slot.hex));
