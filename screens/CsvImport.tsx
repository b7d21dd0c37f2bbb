import Page from '../components/Page';

export default function CsvImport() {
  return <Page title="CsvImport" />;
}
