import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../context/locale';
import { useSyncStatus } from '../../context/sync';
import Row from '../Row';
import Section from '../Section';
import { STATE_LOOK } from '../sync/stateLook';

export default function SyncSection() {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const status = useSyncStatus().data;
  const on = status && status.state !== 'off';
  return (
    <Section title={t('sync.title')}>
      <Row
        icon={STATE_LOOK[status?.state ?? 'off'].icon}
        title={t('sync.status')}
        lines={[
          status && t(`sync.states.${status.state}`),
          on &&
            status.lastConfirmedAt !== null &&
            t('sync.lastUploadOn', { date: format.dateTime(status.lastConfirmedAt) }),
          status && status.lostEdits > 0 && t('lostEdits.count', { count: status.lostEdits }),
        ]}
        onPress={() => navigation.navigate('SyncStatus')}
      />
    </Section>
  );
}
