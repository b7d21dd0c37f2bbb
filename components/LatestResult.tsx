export default function LatestResult(_: { watchId: string }) {
  return null;
}
