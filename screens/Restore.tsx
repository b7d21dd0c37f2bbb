import Page from '../components/Page';

export default function Restore() {
  return <Page title="Restore" />;
}
