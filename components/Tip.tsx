import AppText from './AppText';

/** A caveat or a word of advice. */
export default function Tip({ children }: { children: string }) {
  return (
    <AppText kind="tip" tone="muted">
      {children}
    </AppText>
  );
}
