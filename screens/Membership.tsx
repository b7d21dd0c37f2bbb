import Page from '../components/Page';

export default function Membership() {
  return <Page title="Membership" />;
}
