import Page from '../components/Page';

export default function SyncStatus() {
  return <Page title="SyncStatus" />;
}
