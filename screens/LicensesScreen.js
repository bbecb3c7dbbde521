export default function LicensesScreen() {
  return null;
}
