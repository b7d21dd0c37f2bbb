export default function LanguageSection() {
  return null;
}
