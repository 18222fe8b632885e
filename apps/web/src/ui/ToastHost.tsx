import { CircleAlert, CircleCheck, Info } from 'lucide-react';
import styles from './Toast.module.css';
import { useCurrentToast } from './toastStore';

const ICONS = { success: <CircleCheck size={20} />, error: <CircleAlert size={20} />, info: <Info size={20} /> };

export function ToastHost() {
  const toast = useCurrentToast();
  return (
    <div className={styles.region} role="status">
      {toast && (
        <div key={toast.text} className={styles.toast}>
          {ICONS[toast.tone]}
          {toast.text}
        </div>
      )}
    </div>
  );
}
