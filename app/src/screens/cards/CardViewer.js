import { fullName } from '@arrival-card/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Button, { IconButton } from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import FlowScreen from '../../components/FlowScreen';
import Notice from '../../components/Notice';
import Rows from '../../components/Rows';
import Text, { Heading } from '../../components/Text';
import withApplication from '../../components/withApplication';
import { useDirection } from '../../hooks/useDirection';
import useWatching from '../../hooks/useWatching';
import { formatDate } from '../../i18n/format';
import { Card, Fill, Row } from '../../styles/layout';
import CardActions from './CardActions';
import CardWarning from './CardWarning';
import { FullScreen, LargeQrCode, ZoomableDocument } from './FullScreenCard';
import QrCode from './QrCode';

const SWIPE_DISTANCE = 40;

function CardViewer({ application }) {
  const { t } = useTranslation();
  const { id, cards } = application;
  useWatching(id);
  const forwards = useDirection() === 'rtl' ? 1 : -1;
  const [index, setIndex] = useState(0);
  const [enlarged, setEnlarged] = useState(null);
  const card = cards[index];
  const stored = useSelector((state) => state.session.storedCards.includes(card?.id));
  if (!card) {
    return (
      <FlowScreen title={t('cards.title')}>
        <Notice text={t('cards.none')} />
      </FlowScreen>
    );
  }

  const step = (by) => setIndex(Math.min(Math.max(index + by, 0), cards.length - 1));
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => step(Math.sign(translationX) * forwards));
  // What is on the card, which after a correction is not what is on the application.
  const { filed } = card;
  const name = fullName(filed);
  const qrLabel = t('cards.qrOf', { name });
  const warning = <CardWarning application={application} card={card} />;
  return (
    <FlowScreen title={t('cards.title')}>
      <Card>
        <Row $gap="sm">
          {cards.length > 1 && (
            <IconButton
              icon="chevron-left"
              label={t('cards.previous')}
              disabled={index === 0}
              onPress={() => step(-1)}
            />
          )}
          <Fill aria-live="polite">
            <Heading align="center">{name}</Heading>
            {cards.length > 1 && (
              <Text variant="small" align="center">
                {t('cards.position', { number: index + 1, total: cards.length })}
              </Text>
            )}
          </Fill>
          {cards.length > 1 && (
            <IconButton
              icon="chevron-right"
              label={t('cards.next')}
              disabled={index === cards.length - 1}
              onPress={() => step(1)}
            />
          )}
        </Row>
        {warning}
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <View collapsable={false}>
            <QrCode payload={card.qrPayload} label={qrLabel} />
          </View>
        </GestureDetector>
        <ButtonRow>
          <Button
            icon="fullscreen"
            label={t('cards.fullScreen')}
            onPress={() => setEnlarged('qr')}
          />
          <Button
            kind="plain"
            icon="description"
            label={t('cards.document')}
            disabled={!stored}
            onPress={() => setEnlarged('document')}
          />
        </ButtonRow>
        {!stored && <Notice icon="cloud-download" text={t('cards.notStored')} />}
        <Rows
          rows={[
            { label: t('cards.number'), value: card.cardNumber, spelt: true },
            { label: t('fields.passportNo'), value: filed.passportNo, spelt: true },
            { label: t('home.arrival'), value: formatDate(filed.arrivalDate, 'fullDate') },
            { label: t('fields.flightNumber'), value: filed.flightNumber, spelt: true },
          ]}
        />
      </Card>
      <CardActions key={card.id} card={card} disabled={!stored} />
      {application.testPayment && <Notice icon="science" text={t('notice.testPayment')} />}
      {enlarged && (
        <FullScreen title={name} warning={warning} onClose={() => setEnlarged(null)}>
          {enlarged === 'qr' ? (
            <LargeQrCode card={card} label={qrLabel} />
          ) : (
            <ZoomableDocument key={`${card.id}${stored}`} card={card} />
          )}
        </FullScreen>
      )}
    </FlowScreen>
  );
}

export default withApplication(CardViewer);
