import { useState } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../context/locale';
import AppText from '../AppText';
import Button from '../Button';
import Dialog from '../Dialog';
import IconButton from '../IconButton';
import { layout } from '../metrics';

const ENTRIES = [
  ['timegrapher.rate', 'rate'],
  ['timegrapher.beatError', 'beatError'],
  ['timegrapher.amplitude', 'amplitude'],
  ['fields.beatRateBph', 'beatRate'],
  ['timegrapher.guide.signalTitle', 'signal'],
  ['timegrapher.scope.trace', 'trace'],
  ['timegrapher.shapes.title', 'shapes'],
  ['timegrapher.guide.magnetsTitle', 'magnets'],
] as const;

/** The corner button that explains the figures. It opens a dialog, so that a measurement runs on under it. */
export default function FigureGuide() {
  const { t } = useLocale();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <IconButton
        icon="help-circle-outline"
        label={t('timegrapher.guide.title')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title={t('timegrapher.guide.title')}
          onDismiss={close}
          footer={<Button label={t('common.ok')} onPress={close} />}
        >
          {ENTRIES.map(([title, entry]) => (
            <View key={entry} accessible style={layout.tight}>
              <AppText kind="strong">{t(title)}</AppText>
              <AppText kind="small">{t(`timegrapher.guide.${entry}`)}</AppText>
            </View>
          ))}
        </Dialog>
      )}
    </>
  );
}
