import { View } from 'react-native';
import { EFFECTS, type Changes, type Effect } from '../../backup/changes';
import { useLocale } from '../../context/locale';
import { layout } from '../metrics';
import TallyCard from './TallyCard';

const ICONS = { add: 'add-circle', change: 'create', remove: 'remove-circle' } as const;

/** What a restore or an undo will do, or did. */
export default function ChangeList({ changes, tense }: { changes: Changes; tense: 'will' | 'did' }) {
  const { t } = useLocale();
  const isIdle = (effect: Effect) => Number(changes[effect].total === 0);
  const effects = [...EFFECTS].sort((a, b) => isIdle(a) - isIdle(b));
  return (
    <View style={layout.stack}>
      {effects.map((effect) => (
        <TallyCard
          key={effect}
          title={t(`restore.${tense}.${effect}`)}
          icon={ICONS[effect]}
          tally={changes[effect]}
          tone={effect === 'remove' && changes.remove.total > 0 ? 'danger' : 'ink'}
        />
      ))}
    </View>
  );
}
