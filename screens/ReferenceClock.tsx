import Page from '../components/Page';

export default function ReferenceClock() {
  return <Page title="ReferenceClock" />;
}
