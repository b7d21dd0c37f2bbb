export default function BillingHost() {
  return null;
}
