export default function ThemeSection() {
  return null;
}
