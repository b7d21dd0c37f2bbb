import Page from '../components/Page';

export default function SessionReadings() {
  return <Page title="SessionReadings" />;
}
