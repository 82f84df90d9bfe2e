import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button, { TextButton } from '../../components/Button';
import Dialog from '../../components/Dialog';
import ChipsField from '../../components/fields/ChipsField';
import Notice from '../../components/Notice';
import Placeholder from '../../components/Placeholder';
import Text from '../../components/Text';
import { formatPrice } from '../../i18n/format';
import { setPaymentSheet } from '../../services/payment';

const METHODS = ['wallet', 'card'];

/** The sheet behind `pay(quote)` for the test gateway. It has no field for a card number. */
export default function PaymentSheet({ busy }) {
  const { t } = useTranslation();
  const [request, setRequest] = useState(null);
  const [method, setMethod] = useState(METHODS[0]);
  useEffect(
    () => setPaymentSheet((quote) => new Promise((resolve) => setRequest({ quote, resolve }))),
    [],
  );
  // It keeps covering Review until the gateway answers, so that nothing is edited meanwhile.
  if (!request)
    return (
      busy && (
        <Dialog sheet title={t('status.paying')} onClose={() => {}}>
          <Placeholder lines={2} />
        </Dialog>
      )
    );

  function answer(token) {
    request.resolve(token && { method, token });
    setRequest(null);
  }

  return (
    <Dialog sheet title={t('payment.title')} onClose={() => answer(null)}>
      <Text variant="hero" align="center">
        {formatPrice(request.quote)}
      </Text>
      {request.quote.testGateway ? (
        <>
          <Notice icon="science" text={t('notice.testPayment')} />
          <ChipsField
            name="method"
            label={t('payment.method')}
            options={METHODS}
            names="payment"
            value={method}
            onSet={(values) => setMethod(values.method)}
          />
          <Button label={t('payment.approve')} onPress={() => answer('test-success')} />
          <Button
            kind="plain"
            label={t('payment.decline')}
            onPress={() => answer('test-declined')}
          />
        </>
      ) : (
        <Notice tone="error" text={t('payment.unavailable')} />
      )}
      <TextButton label={t('common.cancel')} onPress={() => answer(null)} />
    </Dialog>
  );
}
