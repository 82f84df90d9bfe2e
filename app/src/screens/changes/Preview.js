import {
  canCancel,
  hasIssuedCards,
  isWindowOpen,
  needsFiling,
  outdatedCards,
} from '@arrival-card/core';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { LandingNotice, OffDutyNotice, TravellerWarnings } from '../../components/CommonNotices';
import Notice from '../../components/Notice';
import Rows from '../../components/Rows';
import Text, { Heading } from '../../components/Text';
import { describeEdit } from '../../i18n/describe';
import { formatDate, formatThaiTime, friendlyName } from '../../i18n/format';
import { Card } from '../../styles/layout';
import { colors } from '../../styles/theme';

function consequenceRows(t, current, next, context) {
  const filingDay = (application) =>
    isWindowOpen(application.arrivalDate, context)
      ? t('changes.now')
      : formatDate(application.filingOpensAt.slice(0, 10));
  const replaced = outdatedCards(next).map((card) =>
    next.travellers.find(({ id }) => id === card.travellerId),
  );
  return [
    needsFiling(next) && {
      label: t('changes.filingDate'),
      before: needsFiling(current) ? filingDay(current) : undefined,
      value: filingDay(next),
    },
    canCancel(next, context) && {
      label: t('cancel.until'),
      value: formatThaiTime(next.filingOpensAt),
    },
    hasIssuedCards(next) && {
      label: t('changes.cardsReplaced'),
      value: replaced.map(friendlyName).join('\n') || t('common.none'),
    },
    hasIssuedCards(next) &&
      next.email !== current.email && {
        label: t('changes.sentAgain'),
        value: next.email,
        spelt: true,
      },
  ];
}

/** What a request changes, and what follows from it. `next` is the application once it is made. */
const PreviewCard = memo(function PreviewCard({ current, next, difference, context }) {
  const { t } = useTranslation();
  const rows = describeEdit(difference);
  const cost = { label: t('changes.cost'), value: t('changes.free'), color: colors.success };
  return (
    <Card testID="preview">
      <Heading>{t('changes.preview')}</Heading>
      {rows.length === 0 ? (
        <Text variant="small">{t('changes.nothingYet')}</Text>
      ) : (
        <Rows rows={[...rows, ...(next ? consequenceRows(t, current, next, context) : []), cost]} />
      )}
      {next && (
        <>
          {canCancel(current, context) && !canCancel(next, context) && (
            <Notice tone="warning" text={t('changes.endsCancellation')} />
          )}
          <LandingNotice details={next} />
          {needsFiling(next) && <OffDutyNotice details={next} context={context} />}
          <TravellerWarnings travellers={next.travellers} arrivalDate={next.arrivalDate} />
        </>
      )}
    </Card>
  );
});

/** In a form that is `typedInto`, the keystroke is drawn first and the preview just after. */
export default function Preview(props) {
  const deferred = useDeferredValue(props.typedInto ? props : null);
  return <PreviewCard {...(deferred ?? props)} />;
}
