import { useTranslation } from 'react-i18next';
import { describeEdit } from '../../i18n/describe';
import { friendlyName } from '../../i18n/format';
import { Column } from '../../styles/layout';
import { colors } from '../../styles/theme';
import Rows from '../Rows';
import Text from '../Text';

/** Whose details a request changes, how, and why it was rejected if it was. */
export default function RequestSummary({ application, change }) {
  const { t } = useTranslation();
  const traveller =
    application.travellers.length > 1 &&
    !change.after.add &&
    application.travellers.find(({ id }) => id === change.travellerId);
  return (
    <Column $gap="sm">
      {traveller && <Text variant="strong">{friendlyName(traveller)}</Text>}
      <Rows rows={describeEdit(change)} />
      {change.reason && (
        <Text variant="small" color={colors.errorText}>
          {t('common.reason', { reason: change.reason })}
        </Text>
      )}
    </Column>
  );
}
