import { isBeingReplaced } from '@arrival-card/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import StatusPill from '../../components/StatusPill';
import StepDot from '../../components/StepDot';
import Text from '../../components/Text';
import useAnnouncement from '../../hooks/useAnnouncement';
import { formatBothTimes, formatCountdown, formatPhoneTime } from '../../i18n/format';
import { Card, Centered, Column, Fill, Row, Wrap } from '../../styles/layout';
import { colors, space } from '../../styles/theme';
import { timelineStages } from './stages';

const line = { flex: 1, width: 3, backgroundColor: colors.border };
const stretched = { alignItems: 'stretch' };

export default function Progress({ application, now }) {
  const { t } = useTranslation();
  const { scheduledFilingAt } = application;
  const status = isBeingReplaced(application) ? 'replacing' : application.status;
  useAnnouncement(t(`status.${status}`));
  const stages = timelineStages(application);
  function detail({ kind, state, event }) {
    if (kind === 'scheduled' && state === 'current') return formatBothTimes(scheduledFilingAt);
    return event ? formatPhoneTime(event.at) : t(`tracker.ahead.${kind}`);
  }
  return (
    <Card>
      <Wrap role="status" testID="status">
        <StatusPill status={status} />
      </Wrap>
      {scheduledFilingAt && (
        <View>
          <Text variant="small">{t('tracker.startsIn')}</Text>
          <Text variant="hero" testID="countdown">
            {formatCountdown(Date.parse(scheduledFilingAt) - now)}
          </Text>
        </View>
      )}
      <Column $gap="none" role="list">
        {stages.map((stage, index) => (
          <Row key={stage.kind} role="listitem" style={stretched}>
            <Centered $gap="none">
              <StepDot state={stage.state} number={index + 1} />
              {index < stages.length - 1 && <View style={line} />}
            </Centered>
            <Fill style={index < stages.length - 1 && { paddingBottom: space.md }}>
              <Text variant="strong">{t(`events.${stage.kind}`)}</Text>
              <Text variant="small">{detail(stage)}</Text>
              {stage.event?.note && (
                <Text variant="small" direction="auto" color={colors.text}>
                  {stage.event.note}
                </Text>
              )}
            </Fill>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
