import { create } from 'zustand';
import { PRO_FEATURES } from '../constants/proFeatures.js';
import { CATEGORIES, getScenesByCategory } from '../scenes/index.js';
import useProGate from './useProGate.js';

// Module state, so that the next palette opens in the same scene and the two can be compared.
const useSceneStore = create(() => ({ category: CATEGORIES[0], sceneIdByCategory: {} }));

const selectCategory = (category) => useSceneStore.setState({ category });

const storeSelection = ({ category, id }) =>
  useSceneStore.setState(({ sceneIdByCategory }) => ({
    sceneIdByCategory: { ...sceneIdByCategory, [category]: id }
  }));

/**
 * The selected category and scene. Selecting a locked scene opens the Paywall; `scene` becomes that
 * scene after a purchase, and falls back to the category's free one when Pro expires.
 */
export default function useSceneChoice() {
  const { locked, guard } = useProGate(PRO_FEATURES.scenes);
  const category = useSceneStore((state) => state.category);
  const selectedId = useSceneStore((state) => state.sceneIdByCategory[state.category]);

  const scenes = getScenesByCategory(category);
  const isLocked = (scene) => locked && !scene.isFree;
  const unlockedScenes = scenes.filter((scene) => !isLocked(scene));

  function selectScene(scene) {
    storeSelection(scene);
    if (!scene.isFree) guard(() => {});
  }

  const scene = unlockedScenes.find(({ id }) => id === selectedId) ?? unlockedScenes[0];
  return { category, scenes, scene, isLocked, selectCategory, selectScene };
}
