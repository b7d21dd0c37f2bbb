import Page from '../components/Page';

export default function WearAndService() {
  return <Page title="WearAndService" />;
}
