import Page from '../components/Page';

export default function Coach() {
  return <Page title="Coach" />;
}
