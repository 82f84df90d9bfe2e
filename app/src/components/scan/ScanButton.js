import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requestCameraPermission } from '../../services/scanner/permission';
import Button from '../Button';
import Notice from '../Notice';
import ScanOverlay from './ScanOverlay';
import memoControl from '../memoControl';

/** Whatever goes wrong, the form under it stays open. `onScanned` takes the confirmed fields. */
function ScanButton({ onScanned }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [problem, setProblem] = useState(null);

  async function start() {
    const allowed = await requestCameraPermission();
    setProblem(allowed ? null : 'denied');
    setOpen(allowed);
  }

  function close(reason = null) {
    setOpen(false);
    setProblem(reason);
  }

  return (
    <>
      <Button kind="plain" icon="document-scanner" label={t('scan.title')} onPress={start} />
      {problem && <Notice tone="warning" text={t(`scan.${problem}`)} />}
      {open && (
        <ScanOverlay
          onClose={close}
          onConfirm={(fields) => {
            onScanned({ ...fields, source: 'scan' });
            close();
          }}
        />
      )}
    </>
  );
}

export default memoControl(ScanButton, 'onScanned');
