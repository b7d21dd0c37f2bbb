import Page from '../components/Page';

export default function Timegrapher() {
  return <Page title="Timegrapher" />;
}
