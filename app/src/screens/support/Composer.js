import { MAX_MESSAGE_LENGTH } from '@arrival-card/core';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { IconButton } from '../../components/Button';
import Input from '../../components/Input';
import Text from '../../components/Text';
import { fieldErrorText } from '../../i18n/format';
import { sendMessage } from '../../store/sagas/outbox';
import { edits } from '../../store/slices';
import { Content, Fill, Row } from '../../styles/layout';
import { colors, radius, space } from '../../styles/theme';

const tray = {
  backgroundColor: colors.surface,
  borderTopLeftRadius: radius.card,
  borderTopRightRadius: radius.card,
};
const TOO_LONG = { code: 'too_long', params: { max: MAX_MESSAGE_LENGTH } };

/** Text that is too long is kept and flagged: cutting it off would lose its end unseen. */
export default function Composer({ applicationId }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const dispatch = useDispatch();
  const store = useStore();
  const key = `${applicationId}:message`;
  const text = useSelector((state) => state.edits[key] ?? '');
  const { length } = text.trim();
  const tooLong = length > MAX_MESSAGE_LENGTH;

  function send() {
    // Read afresh, so that a double tap finds nothing left to send.
    const body = store.getState().edits[key]?.trim();
    if (!body) return;
    store.attempt(sendMessage, applicationId, body);
    dispatch(edits.remove(key));
  }

  return (
    <Content $gap="xs" style={[tray, { paddingBottom: bottom + space.sm }]}>
      <Row $gap="sm">
        <Fill>
          <Input
            anyDirection
            multiline
            autoCorrect
            label={t('support.message')}
            placeholder={t('support.message')}
            invalid={tooLong}
            style={{ maxHeight: 140 }}
            value={text}
            onChangeText={(next) => dispatch(edits.put({ [key]: next }))}
          />
        </Fill>
        <IconButton
          icon="send"
          label={t('support.send')}
          disabled={length === 0 || tooLong}
          onPress={send}
        />
      </Row>
      {tooLong && (
        <Text role="alert" variant="small" color={colors.errorText}>
          {fieldErrorText(TOO_LONG)}
        </Text>
      )}
      <Text variant="tiny" direction="ltr" align="end">{`${length} / ${MAX_MESSAGE_LENGTH}`}</Text>
    </Content>
  );
}
