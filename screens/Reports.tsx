import ReportForm from '../components/documents/ReportForm';
import ProGate from '../components/ProGate';

export default function Reports() {
  return (
    <ProGate feature="reports">
      <ReportForm />
    </ProGate>
  );
}
