import { useEffect, useId } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const BASE_MS = 1800;
const MS_PER_CHARACTER = 45;

const useStore = create(() => ({ notice: null, hosts: [] }));
let timer;

/** Floats a message near the bottom. Tones: success, error, info. */
export function flash(message, { tone = 'success' } = {}) {
  clearTimeout(timer);
  useStore.setState({ notice: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
  timer = setTimeout(dismiss, BASE_MS + message.length * MS_PER_CHARACTER);
}

function dismiss() {
  clearTimeout(timer);
  useStore.setState({ notice: null });
}

/**
 * The message that a host should show. A sheet covers the app's own host, so each has one: the
 * newest shows the message, and passes it down when it closes.
 */
export default function useFlash() {
  const id = useId();
  useEffect(() => {
    useStore.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => {
      useStore.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
      if (useStore.getState().hosts.length === 0) dismiss();
    };
  }, [id]);
  return useStore(({ notice, hosts }) => (hosts.at(-1) === id ? notice : null));
}
