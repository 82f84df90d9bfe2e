import { useTranslation } from 'react-i18next';
import Calendar from 'react-native-calendars/src/calendar';
import { useDirection } from '../hooks/useDirection';
import { formatDate, weekdayInitials } from '../i18n/format';
import { TapCenter } from '../styles/controls';
import { Column, Row } from '../styles/layout';
import { colors, radius, space } from '../styles/theme';
import { IconButton, TextButton } from './Button';
import ButtonRow from './ButtonRow';
import Dialog from './Dialog';
import Text from './Text';

const share = { flex: 1 };
const dayShape = { borderRadius: radius.round };
const chosenDay = { ...dayShape, backgroundColor: colors.accentStrong };
const theme = { weekVerticalMargin: 1, calendarBackground: colors.white };
const flush = { paddingLeft: 0, paddingRight: 0 };

function MonthHeader({ month, addMonth }) {
  const { t } = useTranslation();
  return (
    <Column $gap="sm">
      <Row style={{ paddingHorizontal: space.md }}>
        <IconButton
          icon="chevron-left"
          label={t('calendar.previous')}
          onPress={() => addMonth(-1)}
        />
        <Text role="status" variant="strong" align="center" style={share}>
          {formatDate(month.toString('yyyy-MM-dd'), 'month')}
        </Text>
        <IconButton icon="chevron-right" label={t('calendar.next')} onPress={() => addMonth(1)} />
      </Row>
      <Row $gap="none" aria-hidden>
        {weekdayInitials().map((name, index) => (
          <Text key={index} variant="tiny" align="center" maxFontSizeMultiplier={1.3} style={share}>
            {name}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

/** Six weeks always show, so the first days of the next month are one tap away. */
export default function CalendarSheet({
  title,
  value,
  startAt,
  min,
  max,
  onPick,
  onClear,
  onClose,
}) {
  const { t } = useTranslation();
  const direction = useDirection();
  const renderDay = ({ date: { dateString, day }, state }) => {
    const chosen = dateString === value;
    const color = chosen ? colors.white : state === 'disabled' ? colors.muted : colors.text;
    return (
      <TapCenter
        testID={`day-${dateString}`}
        aria-label={formatDate(dateString, 'fullDate')}
        aria-current={chosen ? 'date' : undefined}
        disabled={dateString < min || dateString > max}
        style={chosen ? chosenDay : dayShape}
        onPress={() => onPick(dateString)}
      >
        <Text
          variant={state === 'disabled' && !chosen ? 'body' : 'strong'}
          color={color}
          maxFontSizeMultiplier={1.5}
        >
          {day}
        </Text>
      </TapCenter>
    );
  };
  return (
    <Dialog sheet title={title} gutter={space.xs} onClose={onClose}>
      <Calendar
        key={direction}
        showSixWeeks
        current={value || startAt || min}
        minDate={min}
        maxDate={max}
        theme={theme}
        style={flush}
        customHeader={MonthHeader}
        dayComponent={renderDay}
      />
      <ButtonRow>
        {onClear && value && <TextButton label={t('common.clear')} onPress={onClear} />}
        <TextButton label={t('common.close')} onPress={onClose} />
      </ButtonRow>
    </Dialog>
  );
}
