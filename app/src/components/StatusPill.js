import { useTranslation } from 'react-i18next';
import Pill from './Pill';

const LOOKS = {
  draft: { tone: 'info', icon: 'edit' },
  paying: { tone: 'warning', icon: 'hourglass-empty' },
  paid: { tone: 'accent' },
  scheduled: { tone: 'accent' },
  filing: { tone: 'accent', icon: 'autorenew' },
  completed: { tone: 'success' },
  replacing: { tone: 'warning', icon: 'autorenew' },
  failed: { tone: 'error' },
  cancelled: { tone: 'info', icon: 'block' },
  refunded: { tone: 'info', icon: 'undo' },
  pending: { tone: 'warning', icon: 'history' },
  waiting: { tone: 'info', icon: 'cloud-upload' },
  refused: { tone: 'error' },
  done: { tone: 'success' },
  withdrawn: { tone: 'info', icon: 'undo' },
  rejected: { tone: 'error' },
};

/** The state of an application or of one of its requests. */
export default function StatusPill({ status }) {
  const { t } = useTranslation();
  return <Pill {...LOOKS[status]} label={t(`status.${status}`)} />;
}
