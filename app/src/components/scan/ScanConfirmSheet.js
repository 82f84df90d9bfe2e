import { NO_SURNAME, readTraveller } from '@arrival-card/core';
import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useForm from '../../hooks/useForm';
import { useToday } from '../../hooks/useNow';
import { Content, Fill } from '../../styles/layout';
import { colors, radius, space } from '../../styles/theme';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import { PassportFields } from '../forms/TravellerForm';
import Notice from '../Notice';
import { Heading } from '../Text';

// The sheet's own input keeps it clear of a phone's keyboard, and throws in a browser.
const SheetInput = Platform.OS === 'web' ? TextInput : BottomSheetTextInput;
const SNAP_POINTS = ['98%'];
const paper = { borderRadius: radius.card, backgroundColor: colors.white };
const Background = ({ style }) => <Fill style={[style, paper]} />;

/** A passport writes a single name as the surname; the government form wants it as the first name. */
function startingValues({ surname, givenNames, ...rest }) {
  const names =
    givenNames && surname
      ? { surname, givenNames }
      : { surname: NO_SURNAME, givenNames: surname || givenNames };
  return { ...rest, ...names };
}

export default function ScanConfirmSheet({ scan, onConfirm, onRescan }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [values, setValues] = useState(() => startingValues(scan.fields));
  const all = readTraveller(values, { today: useToday() }).errors;
  const errors = Object.fromEntries(Object.entries(all).filter(([name]) => name in values));
  const form = useForm({
    values,
    errors,
    showErrors: true,
    onChange: (patch) => setValues({ ...values, ...patch }),
  });
  const doubtful = scan.badFields.filter((name) => name in values);
  const doubts = Object.fromEntries(
    doubtful
      .filter((name) => values[name] === scan.fields[name])
      .map((name) => [name, t('scan.checkDigit')]),
  );
  return (
    <Fill>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={SNAP_POINTS}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        handleComponent={null}
        backgroundComponent={Background}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Content style={{ paddingTop: space.xl, paddingBottom: bottom + space.xl }}>
            <Heading>{t('scan.confirmTitle')}</Heading>
            {scan.badFields.length > 0 && <Notice tone="warning" text={t('scan.misread')} />}
            {scan.nameMayBeCut && <Notice tone="warning" text={t('scan.nameCut')} />}
            <PassportFields form={form} doubts={doubts} input={SheetInput} />
            <ButtonRow>
              <Button kind="plain" label={t('scan.again')} onPress={onRescan} />
              <Button label={t('scan.use')} onPress={() => form.validate() && onConfirm(values)} />
            </ButtonRow>
          </Content>
        </BottomSheetScrollView>
      </BottomSheet>
    </Fill>
  );
}
