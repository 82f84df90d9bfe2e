import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { Card, Row } from '../../styles/layout';
import { colors } from '../../styles/theme';

/** A step's card, with Back and Continue under it. */
export default function StepBody({ draft, back, onContinue, continueLabel, children }) {
  const { t } = useTranslation();
  const saved = useSelector((state) => !state.session.saveFailed) && Boolean(draft.updatedAt);
  return (
    <>
      <Card $gap="lg">
        {children}
        {saved && (
          <Row $gap="xs">
            <Icon name="check" size={16} color={colors.success} />
            <Text variant="small">{t('wizard.saved')}</Text>
          </Row>
        )}
      </Card>
      <ButtonRow>
        <Button kind="glass" label={t('common.back')} onPress={back} />
        <Button label={continueLabel ?? t('common.continue')} onPress={onContinue} />
      </ButtonRow>
    </>
  );
}
