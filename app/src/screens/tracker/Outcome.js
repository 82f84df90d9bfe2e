import { hasEvent, isActive } from '@arrival-card/core';
import { useTranslation } from 'react-i18next';
import { officialSiteLink } from '../../components/CommonNotices';
import Notice from '../../components/Notice';
import { formatPrice } from '../../i18n/format';

/** For an application that has ended in a refund: where the money is, and what to do now. */
export default function Outcome({ application }) {
  const { t } = useTranslation();
  if (isActive(application)) return null;
  const refunded = application.status === 'refunded';
  const price = formatPrice(application);
  return (
    <>
      {hasEvent(application, 'failed') && (
        <Notice tone="error" text={t('tracker.failed')} actions={[officialSiteLink]} />
      )}
      <Notice
        tone={refunded ? 'success' : 'info'}
        text={t(refunded ? 'email.refundBody' : 'tracker.refunding', { price })}
      />
    </>
  );
}
