import { useTranslation } from 'react-i18next';
import Button from './Button';
import ButtonRow from './ButtonRow';
import Dialog from './Dialog';
import Text from './Text';

/** Asks before something that cannot be taken back. */
export default function Confirm({ title, text, label, busy, onConfirm, onClose, children }) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onClose={onClose}>
      <Text>{text}</Text>
      {children}
      <ButtonRow>
        <Button kind="plain" label={t('common.keep')} onPress={onClose} />
        <Button label={label} busy={busy} onPress={onConfirm} />
      </ButtonRow>
    </Dialog>
  );
}
