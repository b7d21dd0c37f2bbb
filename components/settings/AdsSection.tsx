export default function AdsSection() {
  return null;
}
