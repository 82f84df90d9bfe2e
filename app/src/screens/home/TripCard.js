import { entryFlightNumber } from '@arrival-card/core';
import { useTranslation } from 'react-i18next';
import ButtonRow from '../../components/ButtonRow';
import Icon from '../../components/Icon';
import Rows from '../../components/Rows';
import StatusPill from '../../components/StatusPill';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { formatDate, friendlyName } from '../../i18n/format';
import { Card, Cell, Fill, Row, Tile, Wrap } from '../../styles/layout';
import { colors, space } from '../../styles/theme';

const card = { backgroundColor: colors.white, paddingBottom: space.sm };

/** An entry of My cards, for a draft or a paid application. `children` are its shortcuts. */
export default function TripCard({ details, icon, status, rows, onPress, children }) {
  const { t } = useTranslation();
  const [first, ...others] = details.travellers;
  const name = (first && friendlyName(first)) || t('home.new');
  const where = [entryFlightNumber(details.flightLegs), details.accommodation.province]
    .filter(Boolean)
    .join(' · ');
  const arrival = details.arrivalDate && {
    label: t('home.arrival'),
    value: formatDate(details.arrivalDate),
  };
  return (
    <Card $gap="xs" style={card}>
      <Touchable testID="trip-card" style={{ gap: space.md }} onPress={onPress}>
        <Wrap $gap="sm">
          <Cell $min={180}>
            <Row>
              <Tile>
                <Icon name={icon} />
              </Tile>
              <Fill>
                <Text variant="strong">
                  {others.length ? t('home.andOthers', { name, count: others.length }) : name}
                </Text>
                {where ? <Text variant="small">{where}</Text> : null}
              </Fill>
            </Row>
          </Cell>
          <StatusPill status={status} />
        </Wrap>
        <Rows rows={[arrival, ...rows]} />
      </Touchable>
      <ButtonRow links>{children}</ButtonRow>
    </Card>
  );
}
