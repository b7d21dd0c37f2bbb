import AppText from '../AppText';

/** The start of a note, in a row that opens the whole of it. */
export default function NotePreview({ note }: { note: string | null | undefined }) {
  if (!note) return null;
  return (
    <AppText kind="small" numberOfLines={3}>
      {note}
    </AppText>
  );
}
