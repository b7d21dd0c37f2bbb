export default function MembershipSection() {
  return null;
}
