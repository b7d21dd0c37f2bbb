import Page from '../components/Page';

export default function SessionCompare() {
  return <Page title="SessionCompare" />;
}
