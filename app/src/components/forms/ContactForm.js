import { useTranslation } from 'react-i18next';
import TextField from '../fields/TextField';

export default function ContactForm({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        {...form.bind('email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        hint={t('contact.emailHint')}
      />
      <TextField
        {...form.bind('phone')}
        optional
        inputMode="tel"
        autoComplete="tel"
        hint={t('contact.phoneHint')}
      />
    </>
  );
}
