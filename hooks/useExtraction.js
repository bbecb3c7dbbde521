import { create } from 'zustand';
import { FREE_SLOTS } from '../constants/limits.js';
import { CodedError } from '../libs/errors.js';
import { colorAt, extractPalette, keepPicks } from '../libs/extract/index.js';
import { services } from './services.js';

/** The photo on the Extract tab and its colors. It lives in memory only. */
const useExtraction = create(() => ({
  count: FREE_SLOTS,
  photo: null,
  colors: [],
  selected: null,
  dragged: null,
  isReading: false,
  problem: null
}));
export default useExtraction;

const { getState, setState } = useExtraction;

let latestRequest = 0;

const problemOf = (error) => (error instanceof CodedError ? error.code : 'unreadable');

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
  const outcome = await readColors(uri).catch((error) => ({ problem: problemOf(error) }));
  if (request === latestRequest) setState({ ...outcome, isReading: false });
}

export async function choosePhoto() {
  try {
    const uri = await services().photos.choose();
    if (uri) await openPhoto(uri);
    else setState({ problem: null });
  } catch (error) {
    setState({ problem: problemOf(error) });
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

/** Samples a color again at `point` (0–1 each way). Over a transparent pixel it stays as it was. */
export function moveDot(index, point) {
  const { photo, colors } = getState();
  const found = colorAt(photo.image, point);
  if (!found) return;
  setState({
    colors: colors.map((color, at) => (at === index ? { ...found, isPicked: true } : color))
  });
}

export function toggleDot(index) {
  setState(({ selected }) => ({ selected: selected === index ? null : index }));
}

export function liftDot(index) {
  services().haptics.tick();
  setState({ dragged: index, selected: null });
}

export const dropDot = () => setState({ dragged: null });
