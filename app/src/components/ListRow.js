import { TapRow } from '../styles/controls';
import { Fill, Tile } from '../styles/layout';
import { colors } from '../styles/theme';
import Icon from './Icon';
import Text from './Text';
import memoControl from './memoControl';

/** An icon, a title and a line under it. `end` replaces the chevron. */
function ListRow({ icon, title, subtitle, problem, language, end, ...props }) {
  return (
    <TapRow {...props}>
      {icon && (
        <Tile>
          <Icon name={icon} />
        </Tile>
      )}
      <Fill>
        <Text variant="strong" language={language}>
          {title}
        </Text>
        {subtitle ? <Text variant="small">{subtitle}</Text> : null}
        {problem ? (
          <Text variant="small" color={colors.errorText}>
            {problem}
          </Text>
        ) : null}
      </Fill>
      {end === undefined ? <Icon name="chevron-right" color={colors.muted} /> : end}
    </TapRow>
  );
}

export default memoControl(ListRow);
