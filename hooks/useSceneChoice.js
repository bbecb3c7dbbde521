import { create } from 'zustand';
import { PRO_FEATURES } from '../constants/proFeatures.js';
import { CATEGORIES, scenesIn } from '../scenes/index.js';
import useProGate from './useProGate.js';

// The choice outlives the screen, so that two palettes can be compared in the same scene.
const useStore = create(() => ({ category: CATEGORIES[0], wanted: {} }));

const showCategory = (category) => useStore.setState({ category });

const want = ({ category, id }) =>
  useStore.setState(({ wanted }) => ({ wanted: { ...wanted, [category]: id } }));

/** The scene on show. A Pro scene that was asked for appears once, and while, the user is Pro. */
export default function useSceneChoice() {
  const { locked, guard } = useProGate(PRO_FEATURES.scenes);
  const category = useStore((state) => state.category);
  const wantedId = useStore((state) => state.wanted[state.category]);

  const scenes = scenesIn(category);
  const isLocked = (scene) => locked && !scene.isFree;
  const open = scenes.filter((scene) => !isLocked(scene));

  function showScene(scene) {
    want(scene);
    if (!scene.isFree) guard(() => {});
  }

  const scene = open.find(({ id }) => id === wantedId) ?? open[0];
  return { category, scenes, scene, isLocked, showCategory, showScene };
}
