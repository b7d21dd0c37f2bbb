import { WebView } from 'react-native-webview';

export interface DocumentViewProps {
  html: string;
  label: string;
}

/** Shows a document's HTML with scripts off. */
export default function DocumentView({ html, label }: DocumentViewProps) {
  return (
    <WebView aria-label={label} source={{ html }} javaScriptEnabled={false} dataDetectorTypes={['none']} />
  );
}
