import { create } from 'zustand';
import { FREE_SLOTS } from '../constants/limits.js';
import { CodedError } from '../libs/errors.js';
import { colorAt, extractPalette, findNextColor, keepPicks } from '../libs/extract/index.js';
import { services } from './services.js';

/** The photo on the Extract tab and its colors. It lives in memory only. */
const useExtraction = create(() => ({
  count: FREE_SLOTS,
  photo: null,
  colors: [],
  selected: null,
  dragged: null,
  isChoosing: false,
  isReading: false,
  problem: null
}));
export default useExtraction;

const { getState, setState } = useExtraction;

let latestRequest = 0;

/** Error codes that have a message of their own under `extract.problems`. */
const PROBLEM_CODES = ['photosDenied', 'transparent'];

const getProblemCode = (error) => (PROBLEM_CODES.includes(error?.code) ? error.code : 'unreadable');

async function readColors(uri) {
  const photo = await services().photos.read(uri);
  const colors = extractPalette(photo.image, getState().count);
  if (colors.length === 0) throw new CodedError('transparent', 'The image is wholly transparent.');
  return { photo, colors, selected: null, dragged: null };
}

/** Shows a photo's colors. If it has none or cannot be read, the one before it stays. */
export async function openPhoto(uri) {
  const request = ++latestRequest;
  setState({ isReading: true, problem: null });
  const outcome = await readColors(uri).catch((error) => ({ problem: getProblemCode(error) }));
  if (request === latestRequest) setState({ ...outcome, isReading: false });
}

export async function choosePhoto() {
  if (getState().isChoosing) return;
  // The picker can close seconds before it resolves, while it downloads a photo from the cloud.
  setState({ isChoosing: true });
  try {
    const uri = await services().photos.choose();
    if (uri) await openPhoto(uri);
    else setState({ problem: null });
  } catch (error) {
    setState({ problem: getProblemCode(error) });
  } finally {
    setState({ isChoosing: false });
  }
}

export function setColorCount(count) {
  const { photo, colors } = getState();
  const fresh = photo ? extractPalette(photo.image, count) : [];
  setState({ count, colors: keepPicks(colors, fresh), selected: null, dragged: null });
}

export function resetDots() {
  const { photo, count } = getState();
  setState({ colors: extractPalette(photo.image, count), selected: null });
}

const isSamePoint = (first, second) => first.x === second.x && first.y === second.y;

/** Replaces the color at `index`, unless `picked` is null or is the pixel that it already has. */
function setPickedColor(index, picked) {
  const colors = [...getState().colors];
  // A gesture event can arrive after the count has been reduced.
  if (!picked || index >= colors.length) return;
  if (isSamePoint(picked.samplePoint, colors[index].samplePoint)) return;
  colors[index] = { ...picked, isPicked: true };
  setState({ colors });
}

/** Samples the color at `index` again at `point` (0–1 on each axis), unless it is transparent. */
export function moveDot(index, point) {
  setPickedColor(index, colorAt(getState().photo.image, point));
}

/** Moves the dot at `index` one step along the unit vector `direction`, and returns its HEX. */
export function stepDot(index, direction) {
  const { photo, colors } = getState();
  setPickedColor(index, findNextColor(photo.image, colors[index].samplePoint, direction));
  return getState().colors[index].hex;
}

export function toggleDot(index) {
  setState(({ selected }) => ({ selected: selected === index ? null : index }));
}

export function startDrag(index) {
  services().haptics.tick();
  setState({ dragged: index, selected: null });
}

export const endDrag = () => setState({ dragged: null });
