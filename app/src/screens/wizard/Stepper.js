import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import StepDot from '../../components/StepDot';
import { STEPS } from '../../store/draft';
import { TapCenter } from '../../styles/controls';
import { Row } from '../../styles/layout';
import { colors } from '../../styles/theme';

const line = { flex: 1, height: 3, marginHorizontal: -5, backgroundColor: colors.ahead };
const undimmed = { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' };

/** Steps that are done can be tapped, to go back to them. */
export default function Stepper({ current, onGoBack }) {
  const { t } = useTranslation();
  return (
    <Row $gap="none">
      {STEPS.map((step, index) => {
        const label = `${t('wizard.step', { number: index + 1, total: STEPS.length })}: ${t(`steps.${step}`)}`;
        const isCurrent = index === current;
        return (
          <Fragment key={step}>
            {index > 0 && <View style={line} />}
            {index < current ? (
              <TapCenter aria-label={label} onPress={() => onGoBack(step)}>
                <StepDot state="done" />
              </TapCenter>
            ) : (
              <View
                style={undimmed}
                {...(isCurrent && { accessible: true, role: 'img', 'aria-label': label })}
              >
                <StepDot state={isCurrent ? 'current' : 'ahead'} number={index + 1} />
              </View>
            )}
          </Fragment>
        );
      })}
    </Row>
  );
}
