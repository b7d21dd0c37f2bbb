import Page from '../components/Page';

export default function ManualReading() {
  return <Page title="ManualReading" />;
}
