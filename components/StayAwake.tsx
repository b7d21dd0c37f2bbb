import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on for as long as it is rendered. */
export default function StayAwake() {
  // In a browser, releasing a lock that was refused throws.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
