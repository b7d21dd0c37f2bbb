import Page from '../components/Page';

export default function WatchEdit() {
  return <Page title="WatchEdit" />;
}
