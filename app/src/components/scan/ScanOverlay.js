import { parseTd3 } from '@arrival-card/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToday } from '../../hooks/useNow';
import MrzCamera from '../../services/scanner/MrzCamera';
import { Content, Fill } from '../../styles/layout';
import { colors, space } from '../../styles/theme';
import Button from '../Button';
import Header from '../Header';
import Overlay from '../Overlay';
import Text from '../Text';
import ScanConfirmSheet from './ScanConfirmSheet';

const GIVE_UP_AFTER = 30_000;
const root = { flex: 1, backgroundColor: colors.navy };

/** `onClose` takes the reason, where scanning failed. */
export default function ScanOverlay({ onConfirm, onClose }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const today = useToday();
  const [scan, setScan] = useState(null);
  const giveUp = useEffectEvent(() => onClose('unreadable'));
  useEffect(() => {
    if (scan) return undefined;
    const timer = setTimeout(giveUp, GIVE_UP_AFTER);
    return () => clearTimeout(timer);
  }, [scan]);

  function read(lines) {
    const parsed = parseTd3(lines, { today });
    if (parsed) setScan(parsed);
    else onClose('unreadable');
  }

  return (
    <Overlay label={t('scan.title')} onClose={() => onClose()}>
      <GestureHandlerRootView style={root}>
        <Header closes title={t('scan.title')} onBack={() => onClose()} />
        {scan ? (
          <ScanConfirmSheet scan={scan} onConfirm={onConfirm} onRescan={() => setScan(null)} />
        ) : (
          <>
            <Fill>
              <MrzCamera onRead={read} onError={onClose} />
            </Fill>
            <Content style={{ paddingBottom: bottom + space.lg }}>
              <Text color={colors.white} align="center">
                {t('scan.hint')}
              </Text>
              <Button kind="glass" label={t('scan.typeInstead')} onPress={() => onClose()} />
            </Content>
          </>
        )}
      </GestureHandlerRootView>
    </Overlay>
  );
}
