import type { DocumentViewProps } from './DocumentView';

/** Shows a document's HTML in a frame that may run no script. */
export default function DocumentView({ html, label }: DocumentViewProps) {
  return <iframe title={label} srcDoc={html} sandbox="allow-same-origin" style={{ flex: 1, border: 0 }} />;
}
