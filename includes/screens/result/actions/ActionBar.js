export default function ActionBar() {
  return null;
}
