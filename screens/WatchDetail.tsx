import Page from '../components/Page';

export default function WatchDetail() {
  return <Page title="WatchDetail" />;
}
