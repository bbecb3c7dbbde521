export default function VisualizerScreen() {
  return null;
}
