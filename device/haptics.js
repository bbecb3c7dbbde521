import * as Haptics from 'expo-haptics';

// A phone with no vibration motor must not fail the action that asked for feedback.
const quietly = (feedback) => feedback.catch(() => {});

export const haptics = {
  tick: () => quietly(Haptics.selectionAsync()),
  thud: () => quietly(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium))
};
