import Page from '../components/Page';

export default function PositionRates() {
  return <Page title="PositionRates" />;
}
