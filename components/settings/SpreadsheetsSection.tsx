export default function SpreadsheetsSection() {
  return null;
}
