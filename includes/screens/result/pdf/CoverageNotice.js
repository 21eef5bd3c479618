export default function CoverageNotice() {
  return null;
}
