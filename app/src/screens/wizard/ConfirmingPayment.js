import { useTranslation } from 'react-i18next';
import FlowScreen from '../../components/FlowScreen';
import Placeholder from '../../components/Placeholder';
import Text, { Heading } from '../../components/Text';
import { Card } from '../../styles/layout';

/** Stands in for the wizard between a payment's approval and the server's answer. */
export default function ConfirmingPayment() {
  const { t } = useTranslation();
  return (
    <FlowScreen title={t('steps.review')}>
      <Card>
        <Heading>{t('status.paying')}</Heading>
        <Text role="status">{t('errors.payment_pending')}</Text>
        <Placeholder lines={2} />
      </Card>
    </FlowScreen>
  );
}
