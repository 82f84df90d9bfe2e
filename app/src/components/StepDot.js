import { Dot } from '../styles/controls';
import { colors } from '../styles/theme';
import Icon from './Icon';
import Text from './Text';

const STATES = {
  done: { fill: colors.success, icon: 'check' },
  current: { fill: colors.accentStrong },
  ahead: { fill: colors.ahead },
  stopped: { fill: colors.errorText, icon: 'close' },
};

/** A circle of the stepper and of the timeline. */
export default function StepDot({ state, number }) {
  const { fill, icon } = STATES[state];
  return (
    <Dot aria-hidden $fill={fill}>
      {icon ? (
        <Icon name={icon} size={18} color={colors.white} />
      ) : (
        <Text variant="strong" language="en" color={colors.white} maxFontSizeMultiplier={1.4}>
          {number}
        </Text>
      )}
    </Dot>
  );
}
