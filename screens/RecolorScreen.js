export default function RecolorScreen() {
  return null;
}
