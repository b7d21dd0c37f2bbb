import Page from '../components/Page';

export default function Collection() {
  return <Page title="Collection" />;
}
