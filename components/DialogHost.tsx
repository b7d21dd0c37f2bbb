import { useDialogs } from '../context/dialogs';
import AppText from './AppText';
import Button from './Button';
import Dialog from './Dialog';

export default function DialogHost() {
  const question = useDialogs(({ queue }) => queue[0]);
  if (!question) return null;
  const { title, message, answers, dismiss, settle } = question;
  return (
    <Dialog title={title} onDismiss={() => settle(null)}>
      {message !== undefined && <AppText centred>{message}</AppText>}
      {answers.map(({ label, value, destructive }, index) => (
        <Button
          key={label}
          label={label}
          kind={destructive ? 'danger' : index === 0 ? 'main' : 'outline'}
          onPress={() => settle(value)}
        />
      ))}
      <Button label={dismiss} kind={answers.length > 0 ? 'outline' : 'main'} onPress={() => settle(null)} />
    </Dialog>
  );
}
