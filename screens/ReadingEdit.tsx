import Page from '../components/Page';

export default function ReadingEdit() {
  return <Page title="ReadingEdit" />;
}
