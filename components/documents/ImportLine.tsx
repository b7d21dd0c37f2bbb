import { useLocale } from '../../context/locale';
import { describeError, describeWarning } from '../../documents/import/messages';
import type { ImportPreview, RowError, RowWarning } from '../../documents/import/preview';
import type { ImportedWatch } from '../../documents/import/watchRow';
import AppText from '../AppText';
import Row from '../Row';

type Line =
  | { heading: 'skipped' | 'toCheck' | 'toAdd'; size: number }
  | { error: RowError }
  | { warning: RowWarning }
  | { watch: ImportedWatch };

/** A preview as one list, with what needs attention first. */
export function importLines({ errors, warnings, watches }: ImportPreview): (Line & { id: string })[] {
  const group = (heading: 'skipped' | 'toCheck' | 'toAdd', lines: Line[], size = lines.length): Line[] =>
    size > 0 ? [{ heading, size }, ...lines] : [];
  return [
    ...group(
      'skipped',
      errors.map((error) => ({ error })),
      new Set(errors.map(({ line }) => line)).size,
    ),
    ...group(
      'toCheck',
      warnings.map((warning) => ({ warning })),
    ),
    ...group(
      'toAdd',
      watches.map((watch) => ({ watch })),
    ),
  ].map((line, index) => ({ ...line, id: String(index) }));
}

export default function ImportLine({ line }: { line: Line }) {
  const { t, format } = useLocale();
  if ('heading' in line) {
    return (
      <AppText kind="section" role="heading" centred>
        {t(`csvImport.${line.heading}`, { size: line.size })}
      </AppText>
    );
  }
  if ('error' in line) {
    return (
      <Row
        icon="close-circle-outline"
        title={t('csvImport.line', { line: line.error.line })}
        lines={[describeError(line.error, t)]}
      />
    );
  }
  if ('warning' in line) {
    return (
      <Row
        icon="warning-outline"
        title={t('csvImport.line', { line: line.warning.line })}
        lines={[describeWarning(line.warning, t)]}
      />
    );
  }
  const { name, brand, model, serial, beatRateBph, purchaseDate, price, currency } = line.watch;
  const joined = (...parts: (string | null | undefined)[]) => parts.filter(Boolean).join(' · ');
  return (
    <Row
      title={name}
      lines={[
        joined(brand, model, serial),
        joined(
          t('units.bph', { value: format.number(beatRateBph) }),
          purchaseDate && format.day(purchaseDate),
          price && format.money(price, currency),
        ),
      ]}
    />
  );
}
