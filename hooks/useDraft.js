import { create } from 'zustand';
import { hasEdits, makeDraft, parseDraft } from '../libs/palette/draft.js';
import { haveSameSlots } from '../libs/palette/index.js';
import { isVisible } from '../libs/records/index.js';
import { services } from './services.js';

const KEY = 'smalt:1:draft';
const UNDO_STEPS = 100;
const CLOSED = { draft: null, waiting: null, preview: null, past: [], future: [] };

const getOwnerKey = (ownerId) => `${KEY}:${ownerId}`;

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

/** Keeps a draft of `palette` current after a rename, so that saving it is not a conflict. */
export function applyRenameToDraft(palette, { title, revision }) {
  const { draft } = useDraft.getState();
  if (draft?.paletteId !== palette.id || draft.revision !== palette.revision) return;
  describeDraft({ title, revision, original: { ...draft.original, title } });
}

/** Stores another account's draft under its owner's key, and restores the one of `userId`. */
export async function switchDraftAccount(userId) {
  const { storage } = services();
  const { draft } = useDraft.getState();
  if (draft && !isVisible(draft, userId)) {
    await storage.setItem(getOwnerKey(draft.ownerId), JSON.stringify(draft));
    closeDraft();
  }
  const storedDraft = parseDraft(await storage.getItem(getOwnerKey(userId)));
  if (storedDraft && !useDraft.getState().draft) {
    change({ ...CLOSED, draft: storedDraft });
    await storage.removeItem(getOwnerKey(userId));
  }
}

/** After account `ownerId` is deleted, its draft becomes a guest's or is discarded. */
export function releaseDraft(ownerId, { keepCopies }) {
  if (useDraft.getState().draft?.ownerId !== ownerId) return;
  if (keepCopies) describeDraft({ ownerId: null });
  else closeDraft();
}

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
