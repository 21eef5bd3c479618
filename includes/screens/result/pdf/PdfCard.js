export default function PdfCard() {
  return null;
}
