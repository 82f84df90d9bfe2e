import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/Button';
import Header from '../../components/Header';
import Notice from '../../components/Notice';
import Overlay from '../../components/Overlay';
import Placeholder from '../../components/Placeholder';
import Text from '../../components/Text';
import { readCardPages } from '../../services/cardFiles';
import DocumentView from '../../services/DocumentView';
import { Content, Fill, Page, Row } from '../../styles/layout';
import QrCode from './QrCode';

const MAX_ZOOM = 4;
const centred = { alignItems: 'center', justifyContent: 'center' };

export function FullScreen({ title, warning, onClose, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <Page style={{ paddingBottom: bottom }}>
        <Header closes title={title} onBack={onClose} />
        <Content>{warning}</Content>
        {children}
      </Page>
    </Overlay>
  );
}

export function LargeQrCode({ card, label }) {
  const { width, height } = useWindowDimensions();
  return (
    <Fill style={centred}>
      <QrCode
        payload={card.qrPayload}
        label={label}
        style={{ width: Math.min(width, height * 0.6), flexShrink: 1 }}
      />
      <Text variant="code" direction="ltr">
        {card.cardNumber}
      </Text>
    </Fill>
  );
}

export function ZoomableDocument({ card }) {
  const { t } = useTranslation();
  const [pages, setPages] = useState(null);
  const [zoom, setZoom] = useState(1);
  useEffect(() => {
    readCardPages(card.id).then(setPages, () => setPages([]));
  }, [card.id]);
  if (!pages?.length)
    return (
      <Content>
        {pages ? <Notice tone="error" text={t('cards.notStored')} /> : <Placeholder />}
      </Content>
    );
  return (
    <>
      <Fill>
        <DocumentView pages={pages} zoom={zoom} label={t('cards.document')} />
      </Fill>
      <Content>
        <Row $gap="xl" style={centred}>
          <IconButton
            icon="zoom-out"
            label={t('cards.zoomOut')}
            disabled={zoom === 1}
            onPress={() => setZoom(zoom - 1)}
          />
          <IconButton
            icon="zoom-in"
            label={t('cards.zoomIn')}
            disabled={zoom === MAX_ZOOM}
            onPress={() => setZoom(zoom + 1)}
          />
        </Row>
      </Content>
    </>
  );
}
