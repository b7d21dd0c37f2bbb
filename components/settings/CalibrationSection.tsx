export default function CalibrationSection() {
  return null;
}
