import { useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import { ErrorNotice, IndependenceNotice, OffDutyNotice } from '../../components/CommonNotices';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Placeholder from '../../components/Placeholder';
import { RevealContext } from '../../components/Scroller';
import Text, { Heading } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import useTask from '../../hooks/useTask';
import { formatPrice, formatThaiTime } from '../../i18n/format';
import { phoneCurrency } from '../../services/device';
import { useQuoteQuery } from '../../store/lookups';
import { checkOut } from '../../store/sagas/checkout';
import { Card, Column } from '../../styles/layout';
import PaymentSheet from './PaymentSheet';

const SPEED_ICONS = { standard: 'schedule', ultra: 'bolt' };

function SpeedChoice({ offer, speed, onChoose }) {
  const { t } = useTranslation();
  return (
    <Column $gap="none" role="radiogroup" aria-label={t('review.speed')}>
      {(offer.ultraAvailable ? ['standard', 'ultra'] : ['standard']).map((option) => (
        <ListRow
          key={option}
          role="radio"
          aria-checked={option === speed}
          icon={SPEED_ICONS[option]}
          title={`${t(`review.${option}`)} · ${formatPrice({ ...offer, priceMinor: offer.prices[option] })}`}
          subtitle={t(`review.${option}Text`)}
          end={
            <Icon
              name={option === speed ? 'radio-button-checked' : 'radio-button-unchecked'}
              size={24}
            />
          }
          onPress={() => onChoose(option)}
        />
      ))}
    </Column>
  );
}

export default function PaymentCard({ draft, details, update, ready, back }) {
  const { t } = useTranslation();
  const now = useNow();
  const online = useSelector((state) => state.session.online);
  const { arrivalDate } = draft;
  const {
    currentData: offer,
    error: quoteError,
    refetch,
  } = useQuoteQuery(
    { arrivalDate, currency: phoneCurrency(), speed: 'standard' },
    { refetchOnMountOrArgChange: true, pollingInterval: online ? 60_000 : 5000 },
  );
  const checkout = useTask(checkOut);
  const speed = offer?.ultraAvailable ? draft.speed : 'standard';
  const quote = offer && { ...offer, arrivalDate, speed, priceMinor: offer.prices[speed] };
  const failure = checkout.error ?? draft.paymentFailure;

  // Review is long, and a refusal that comes back must not lie below the fold.
  const reveal = useContext(RevealContext);
  const outcome = useRef(null);
  useEffect(() => {
    if (failure) reveal(outcome.current);
  }, [failure, reveal, offer]);

  async function pay() {
    if ((await checkout.run(draft.id, quote))?.error) refetch();
  }

  return (
    <>
      <Card>
        <Heading>{t('review.speed')}</Heading>
        {!offer &&
          (quoteError ? (
            <ErrorNotice error={quoteError} onRetry={refetch} />
          ) : (
            <Placeholder lines={1} />
          ))}
        {offer && (
          <>
            <SpeedChoice
              offer={offer}
              speed={speed}
              onChoose={(chosen) => update({ speed: chosen })}
            />
            <Text variant="small">
              {now < Date.parse(offer.filingOpensAt)
                ? t('review.scheduled', { time: formatThaiTime(offer.filingOpensAt) })
                : t('review.immediate')}
            </Text>
            <OffDutyNotice details={details} context={{ now, rules: offer.rules }} />
          </>
        )}
        <IndependenceNotice />
      </Card>
      <Column ref={outcome}>
        <ErrorNotice error={failure} />
        <ButtonRow>
          <Button kind="glass" label={t('common.back')} onPress={back} />
          <Button
            label={quote ? t('review.pay', { price: formatPrice(quote) }) : t('payment.title')}
            disabled={!ready || !quote}
            busy={checkout.busy}
            testID="pay"
            onPress={pay}
          />
        </ButtonRow>
      </Column>
      <PaymentSheet busy={checkout.busy} />
    </>
  );
}
